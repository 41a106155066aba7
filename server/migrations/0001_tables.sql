CREATE TYPE "public"."account_token_purpose" AS ENUM('email_verification', 'password_reset');--> statement-breakpoint
CREATE TYPE "public"."article_status" AS ENUM('draft', 'published', 'deleted');--> statement-breakpoint
CREATE TYPE "public"."company_status" AS ENUM('active', 'archived', 'suspended');--> statement-breakpoint
CREATE TYPE "public"."industry" AS ENUM('agriculture', 'automotive', 'chemicals', 'construction', 'consulting', 'education', 'electronics', 'energy', 'finance', 'food_and_beverage', 'healthcare', 'hospitality', 'legal', 'logistics', 'manufacturing', 'marketing', 'media', 'real_estate', 'retail', 'software', 'telecommunications', 'textiles', 'other');--> statement-breakpoint
CREATE TYPE "public"."size_band" AS ENUM('1-10', '11-50', '51-200', '201-1000', '1000+');--> statement-breakpoint
CREATE TYPE "public"."tag_kind" AS ENUM('offering', 'need');--> statement-breakpoint
CREATE TYPE "public"."lead_event_type" AS ENUM('saved', 'stage_changed');--> statement-breakpoint
CREATE TYPE "public"."lead_stage" AS ENUM('new', 'contacted', 'meeting', 'won', 'lost');--> statement-breakpoint
CREATE TYPE "public"."introduction_status" AS ENUM('pending', 'accepted', 'declined', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."link_status" AS ENUM('pending', 'accepted', 'declined', 'cancelled', 'unlinked');--> statement-breakpoint
CREATE TYPE "public"."membership_end_reason" AS ENUM('rejected', 'withdrawn', 'left', 'removed');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('admin', 'member');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('pending', 'active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."meeting_status" AS ENUM('proposed', 'accepted', 'declined', 'rescheduled', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."notification_category" AS ENUM('messages', 'meetings', 'links', 'team', 'comments', 'leads');--> statement-breakpoint
CREATE TYPE "public"."notification_channel" AS ENUM('in_app', 'push', 'email');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('link_requested', 'link_accepted', 'introduction_requested', 'introduction_accepted', 'introduction_declined', 'join_requested', 'join_approved', 'join_rejected', 'leads_unassigned', 'message_addressed', 'meeting_proposed', 'meeting_accepted', 'meeting_declined', 'meeting_cancelled', 'article_commented', 'lead_follow_up_due');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'impersonation', 'harassment', 'illegal_content', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_subject_type" AS ENUM('company', 'user', 'article', 'comment', 'message');--> statement-breakpoint
CREATE TABLE "account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" "account_token_purpose" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"deleted_ping_ids" uuid[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"email_verified_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "article_views" (
	"article_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "article_views_article_id_day_user_id_pk" PRIMARY KEY("article_id","day","user_id")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"author_id" uuid,
	"title" text NOT NULL,
	"body_md" text NOT NULL,
	"excerpt" text NOT NULL,
	"cover_image_id" uuid,
	"status" "article_status" NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"article_id" uuid NOT NULL,
	"user_id" uuid,
	"company_id" uuid NOT NULL,
	"body" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"article_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "likes_article_id_user_id_pk" PRIMARY KEY("article_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL,
	"industry" "industry" NOT NULL,
	"size_band" "size_band" NOT NULL,
	"country" char(2) NOT NULL,
	"city" text NOT NULL,
	"normalized_city" text NOT NULL,
	"description" text NOT NULL,
	"offerings" text[] NOT NULL,
	"needs" text[] NOT NULL,
	"logo_image_id" uuid,
	"verified_domain" text,
	"status" "company_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company_tags" (
	"company_id" uuid NOT NULL,
	"kind" "tag_kind" NOT NULL,
	"normalized_tag" text NOT NULL,
	"label" text NOT NULL,
	"list_length" smallint DEFAULT 1 NOT NULL,
	CONSTRAINT "company_tags_company_id_kind_normalized_tag_pk" PRIMARY KEY("company_id","kind","normalized_tag")
);
--> statement-breakpoint
CREATE TABLE "image_variants" (
	"image_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "image_variants_image_id_width_pk" PRIMARY KEY("image_id","width")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_user_id" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "lead_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lead_id" uuid NOT NULL,
	"type" "lead_event_type" NOT NULL,
	"stage" "lead_stage" NOT NULL,
	"actor_user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lead_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lead_id" uuid NOT NULL,
	"author_user_id" uuid,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_company_id" uuid NOT NULL,
	"company_id" uuid,
	"company_name" text NOT NULL,
	"normalized_company_name" text,
	"stage" "lead_stage" NOT NULL,
	"owner_user_id" uuid,
	"follow_up_on" date,
	"follow_up_utc_offset_minutes" integer DEFAULT 0 NOT NULL,
	"follow_up_notified_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "introductions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_company_id" uuid NOT NULL,
	"introducer_company_id" uuid NOT NULL,
	"target_company_id" uuid NOT NULL,
	"requested_by" uuid,
	"note" text NOT NULL,
	"status" "introduction_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_company_id" uuid NOT NULL,
	"target_company_id" uuid NOT NULL,
	"requested_by" uuid,
	"note" text DEFAULT '' NOT NULL,
	"status" "link_status" NOT NULL,
	"introducer_company_id" uuid,
	"introducer_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"unlinked_at" timestamp (3) with time zone,
	CONSTRAINT "links_distinct_companies" CHECK (requester_company_id <> target_company_id)
);
--> statement-breakpoint
CREATE TABLE "suggestion_dismissals" (
	"company_id" uuid NOT NULL,
	"dismissed_company_id" uuid NOT NULL,
	"dismissed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "suggestion_dismissals_company_id_dismissed_company_id_pk" PRIMARY KEY("company_id","dismissed_company_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"sender_membership_id" uuid NOT NULL,
	"email" text NOT NULL,
	"token_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"role" "membership_role" NOT NULL,
	"status" "membership_status" NOT NULL,
	"is_decision_maker" boolean DEFAULT false NOT NULL,
	"end_reason" "membership_end_reason",
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversation_reads" (
	"user_id" uuid NOT NULL,
	"conversation_id" text NOT NULL,
	"last_read_sequence" integer NOT NULL,
	CONSTRAINT "conversation_reads_user_id_conversation_id_pk" PRIMARY KEY("user_id","conversation_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" text PRIMARY KEY NOT NULL,
	"company_a_id" uuid NOT NULL,
	"company_b_id" uuid NOT NULL,
	"starter_company_id" uuid NOT NULL,
	"was_unlinked_at_start" boolean NOT NULL,
	"last_sequence" integer NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_ordered_pair" CHECK (company_a_id < company_b_id)
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" text NOT NULL,
	"sequence" integer NOT NULL,
	"client_id" uuid NOT NULL,
	"sender_user_id" uuid,
	"sender_company_id" uuid NOT NULL,
	"recipient_user_id" uuid,
	"text" text NOT NULL,
	"meeting_at" timestamp (3) with time zone,
	"meeting_place" text,
	"meeting_time_zone" text,
	"meeting_status" "meeting_status",
	"removed_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_opt_outs" (
	"user_id" uuid NOT NULL,
	"category" "notification_category" NOT NULL,
	"channel" "notification_channel" NOT NULL,
	CONSTRAINT "notification_opt_outs_user_id_category_channel_pk" PRIMARY KEY("user_id","category","channel")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"subject_id" uuid NOT NULL,
	"actor_company_id" uuid,
	"actor_user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" "push_platform" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unread_emails" (
	"unsubscribe_token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"is_accepted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presence_pings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile_views" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"viewed_company_id" uuid NOT NULL,
	"viewer_company_id" uuid NOT NULL,
	"viewer_user_id" uuid,
	"viewed_at" timestamp (3) with time zone NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company_blocks" (
	"company_id" uuid NOT NULL,
	"blocked_company_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "company_blocks_company_id_blocked_company_id_pk" PRIMARY KEY("company_id","blocked_company_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_user_id" uuid,
	"subject_type" "report_subject_type" NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "user_blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
ALTER TABLE "account_tokens" ADD CONSTRAINT "account_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "article_views" ADD CONSTRAINT "article_views_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_cover_image_id_images_id_fk" FOREIGN KEY ("cover_image_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_logo_image_id_images_id_fk" FOREIGN KEY ("logo_image_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_tags" ADD CONSTRAINT "company_tags_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "image_variants" ADD CONSTRAINT "image_variants_image_id_images_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."images"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_uploader_user_id_users_id_fk" FOREIGN KEY ("uploader_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_events" ADD CONSTRAINT "lead_events_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_events" ADD CONSTRAINT "lead_events_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_notes" ADD CONSTRAINT "lead_notes_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_notes" ADD CONSTRAINT "lead_notes_author_user_id_users_id_fk" FOREIGN KEY ("author_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_owner_company_id_companies_id_fk" FOREIGN KEY ("owner_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_requester_company_id_companies_id_fk" FOREIGN KEY ("requester_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_introducer_company_id_companies_id_fk" FOREIGN KEY ("introducer_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_target_company_id_companies_id_fk" FOREIGN KEY ("target_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "introductions" ADD CONSTRAINT "introductions_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_requester_company_id_companies_id_fk" FOREIGN KEY ("requester_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_target_company_id_companies_id_fk" FOREIGN KEY ("target_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_introducer_company_id_companies_id_fk" FOREIGN KEY ("introducer_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestion_dismissals" ADD CONSTRAINT "suggestion_dismissals_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestion_dismissals" ADD CONSTRAINT "suggestion_dismissals_dismissed_company_id_companies_id_fk" FOREIGN KEY ("dismissed_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_sender_membership_id_memberships_id_fk" FOREIGN KEY ("sender_membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_reads" ADD CONSTRAINT "conversation_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_reads" ADD CONSTRAINT "conversation_reads_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_company_a_id_companies_id_fk" FOREIGN KEY ("company_a_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_company_b_id_companies_id_fk" FOREIGN KEY ("company_b_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_starter_company_id_companies_id_fk" FOREIGN KEY ("starter_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_user_id_users_id_fk" FOREIGN KEY ("sender_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_company_id_companies_id_fk" FOREIGN KEY ("sender_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_recipient_user_id_users_id_fk" FOREIGN KEY ("recipient_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_opt_outs" ADD CONSTRAINT "notification_opt_outs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_company_id_companies_id_fk" FOREIGN KEY ("actor_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_user_id_users_id_fk" FOREIGN KEY ("actor_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_emails" ADD CONSTRAINT "unread_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence_pings" ADD CONSTRAINT "presence_pings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence_pings" ADD CONSTRAINT "presence_pings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_views" ADD CONSTRAINT "profile_views_viewed_company_id_companies_id_fk" FOREIGN KEY ("viewed_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_views" ADD CONSTRAINT "profile_views_viewer_company_id_companies_id_fk" FOREIGN KEY ("viewer_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_views" ADD CONSTRAINT "profile_views_viewer_user_id_users_id_fk" FOREIGN KEY ("viewer_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_blocks" ADD CONSTRAINT "company_blocks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_blocks" ADD CONSTRAINT "company_blocks_blocked_company_id_companies_id_fk" FOREIGN KEY ("blocked_company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_user_id_users_id_fk" FOREIGN KEY ("reporter_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_tokens_user_index" ON "account_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "articles_feed_index" ON "articles" USING btree ("company_id","published_at","id") WHERE status = 'published';--> statement-breakpoint
CREATE INDEX "articles_company_index" ON "articles" USING btree ("company_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "articles_author_index" ON "articles" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "articles_cover_index" ON "articles" USING btree ("cover_image_id") WHERE cover_image_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "comments_article_index" ON "comments" USING btree ("article_id","created_at","id","company_id","user_id") WHERE NOT deleted;--> statement-breakpoint
CREATE INDEX "comments_user_index" ON "comments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "likes_user_index" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "companies_name_trigram_index" ON "companies" USING gin ("normalized_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "companies_name_prefix_index" ON "companies" USING btree ("normalized_name" text_pattern_ops,"id","status");--> statement-breakpoint
CREATE INDEX "companies_logo_index" ON "companies" USING btree ("logo_image_id") WHERE logo_image_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "companies_suspended_index" ON "companies" USING btree ("id") WHERE status = 'suspended';--> statement-breakpoint
CREATE INDEX "companies_industry_index" ON "companies" USING btree ("industry","id");--> statement-breakpoint
CREATE INDEX "companies_city_index" ON "companies" USING btree ("country","normalized_city","id");--> statement-breakpoint
CREATE INDEX "company_tags_tag_index" ON "company_tags" USING btree ("normalized_tag" text_pattern_ops,"kind","company_id","list_length");--> statement-breakpoint
CREATE INDEX "company_tags_trigram_index" ON "company_tags" USING gin ("normalized_tag" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "images_uploader_index" ON "images" USING btree ("uploader_user_id");--> statement-breakpoint
CREATE INDEX "lead_events_lead_index" ON "lead_events" USING btree ("lead_id","created_at");--> statement-breakpoint
CREATE INDEX "lead_events_actor_index" ON "lead_events" USING btree ("actor_user_id");--> statement-breakpoint
CREATE INDEX "lead_notes_lead_index" ON "lead_notes" USING btree ("lead_id","created_at");--> statement-breakpoint
CREATE INDEX "lead_notes_author_index" ON "lead_notes" USING btree ("author_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "leads_company_index" ON "leads" USING btree ("owner_company_id","company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "leads_company_name_index" ON "leads" USING btree ("owner_company_id","normalized_company_name");--> statement-breakpoint
CREATE INDEX "leads_follow_up_index" ON "leads" USING btree ("follow_up_on") WHERE follow_up_on IS NOT NULL AND follow_up_notified_at IS NULL;--> statement-breakpoint
CREATE INDEX "leads_stage_index" ON "leads" USING btree ("owner_company_id","stage","updated_at","id");--> statement-breakpoint
CREATE INDEX "leads_owner_user_index" ON "leads" USING btree ("owner_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "introductions_pending_index" ON "introductions" USING btree ("requester_company_id","introducer_company_id","target_company_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "introductions_requester_index" ON "introductions" USING btree ("requester_company_id","created_at");--> statement-breakpoint
CREATE INDEX "introductions_introducer_index" ON "introductions" USING btree ("introducer_company_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "links_open_pair_index" ON "links" USING btree (least(requester_company_id, target_company_id),greatest(requester_company_id, target_company_id)) WHERE status IN ('pending', 'accepted');--> statement-breakpoint
CREATE INDEX "links_requester_index" ON "links" USING btree ("requester_company_id","status","target_company_id");--> statement-breakpoint
CREATE INDEX "links_target_index" ON "links" USING btree ("target_company_id","status","requester_company_id");--> statement-breakpoint
CREATE INDEX "links_requested_by_index" ON "links" USING btree ("requested_by");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_company_email_index" ON "invitations" USING btree ("company_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_current_user_index" ON "memberships" USING btree ("user_id") WHERE status <> 'removed';--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "memberships_company_index" ON "memberships" USING btree ("company_id","status");--> statement-breakpoint
CREATE INDEX "conversations_company_a_index" ON "conversations" USING btree ("company_a_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_company_b_index" ON "conversations" USING btree ("company_b_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_starter_index" ON "conversations" USING btree ("starter_company_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sequence_index" ON "messages" USING btree ("conversation_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id_index" ON "messages" USING btree ("sender_user_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_recipient_index" ON "messages" USING btree ("recipient_user_id") WHERE recipient_user_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX "messages_meeting_index" ON "messages" USING btree ("conversation_id","meeting_at") WHERE meeting_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","created_at") WHERE read_at IS NULL;--> statement-breakpoint
CREATE INDEX "notifications_actor_user_index" ON "notifications" USING btree ("actor_user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "unread_emails_user_index" ON "unread_emails" USING btree ("user_id","sent_at");--> statement-breakpoint
CREATE INDEX "presence_pings_lat_index" ON "presence_pings" USING btree ("lat");--> statement-breakpoint
CREATE INDEX "profile_views_viewed_index" ON "profile_views" USING btree ("viewed_company_id","viewed_at");--> statement-breakpoint
CREATE INDEX "profile_views_user_index" ON "profile_views" USING btree ("viewer_user_id");--> statement-breakpoint
CREATE INDEX "company_blocks_blocked_index" ON "company_blocks" USING btree ("blocked_company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("reporter_user_id","subject_id") WHERE resolved_at IS NULL;--> statement-breakpoint
CREATE INDEX "reports_open_subject_index" ON "reports" USING btree ("subject_id") WHERE resolved_at IS NULL;--> statement-breakpoint
CREATE INDEX "user_blocks_blocked_index" ON "user_blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE VIEW "public"."connections" AS (
  SELECT requester_company_id AS company_id, target_company_id AS connected_company_id, id AS link_id
  FROM links WHERE status = 'accepted'
  UNION ALL
  SELECT target_company_id, requester_company_id, id FROM links WHERE status = 'accepted'
);