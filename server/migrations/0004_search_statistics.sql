-- The planner estimates a LIKE pattern by matching it against a column's sampled values. With the
-- default of 100 it takes a word in 3% of the rows for a rare one, and picks the wrong index.
ALTER TABLE companies ALTER COLUMN normalized_name SET STATISTICS 1000;--> statement-breakpoint
ALTER TABLE company_tags ALTER COLUMN normalized_tag SET STATISTICS 1000;--> statement-breakpoint
ANALYZE companies, company_tags;
