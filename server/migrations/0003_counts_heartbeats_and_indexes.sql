CREATE TABLE "tag_counts" (
	"normalized_tag" text PRIMARY KEY NOT NULL,
	"use_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_heartbeats" (
	"worker_pool_id" text PRIMARY KEY NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "presence_pings_lat_index";--> statement-breakpoint
CREATE INDEX "tag_counts_trigram_index" ON "tag_counts" USING gin ("normalized_tag" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "companies_inactive_index" ON "companies" USING btree ("id") WHERE status <> 'active';--> statement-breakpoint
CREATE INDEX "presence_pings_position_index" ON "presence_pings" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "presence_pings_company_index" ON "presence_pings" USING btree ("company_id");--> statement-breakpoint
INSERT INTO tag_counts (normalized_tag, use_count)
SELECT normalized_tag, count(*) FROM company_tags GROUP BY normalized_tag;
