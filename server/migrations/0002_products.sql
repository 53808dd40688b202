CREATE TYPE "public"."product_species" AS ENUM('dog', 'cat', 'both');--> statement-breakpoint
CREATE TYPE "public"."submission_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TABLE "catalogue_changes" (
	"barcode" text PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "catalogue_changes_revision_unique" UNIQUE("revision")
);
--> statement-breakpoint
CREATE TABLE "open_data_misses" (
	"barcode" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_data_products" (
	"barcode" text PRIMARY KEY NOT NULL,
	"provider_code" text NOT NULL,
	"name" text NOT NULL,
	"brand" text NOT NULL,
	"species" "product_species",
	"ingredients_text" text NOT NULL,
	"other_ingredients_texts" text[] NOT NULL,
	"countries" text[] NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "community_products" (
	"barcode" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"brand" text NOT NULL,
	"species" "product_species" NOT NULL,
	"ingredients_text" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submission_photos" (
	"submission_id" uuid PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"submitted_by" uuid NOT NULL,
	"barcode" text NOT NULL,
	"name" text NOT NULL,
	"brand" text NOT NULL,
	"species" "product_species" NOT NULL,
	"ingredients_text" text NOT NULL,
	"status" "submission_status" DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"decided_by" uuid,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "submissions_reject_reason_check" CHECK ((status = 'rejected') = (reject_reason is not null))
);
--> statement-breakpoint
ALTER TABLE "submission_photos" ADD CONSTRAINT "submission_photos_submission_id_submissions_id_fk" FOREIGN KEY ("submission_id") REFERENCES "public"."submissions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_submitted_by_users_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_pending_barcode_index" ON "submissions" USING btree ("barcode") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "submissions_submitted_by_index" ON "submissions" USING btree ("submitted_by","created_at");