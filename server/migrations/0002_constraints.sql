-- At most one counted view of a profile per viewer company in any 24 hours.
ALTER TABLE profile_views ADD CONSTRAINT profile_views_window_exclusion EXCLUDE USING gist (
  viewed_company_id WITH =,
  viewer_company_id WITH =,
  tstzrange(viewed_at, window_ends_at) WITH &&
);
