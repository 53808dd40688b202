CREATE TYPE "public"."product_species" AS ENUM('dog', 'cat', 'both');--> statement-breakpoint
CREATE TYPE "public"."challenge_outcome" AS ENUM('reacted', 'tolerated');--> statement-breakpoint
CREATE TYPE "public"."check_appetite" AS ENUM('normal', 'reduced', 'none');--> statement-breakpoint
CREATE TYPE "public"."diary_tolerance" AS ENUM('good', 'mild', 'bad');--> statement-breakpoint
CREATE TYPE "public"."plan_phase" AS ENUM('elimination', 'challenge', 'done');--> statement-breakpoint
CREATE TYPE "public"."reminder_repeat" AS ENUM('none', 'daily', 'weekly', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."reminder_type" AS ENUM('medication', 'appointment');--> statement-breakpoint
CREATE TYPE "public"."allergy_status" AS ENUM('suspected', 'confirmed');--> statement-breakpoint
CREATE TYPE "public"."attachment_mime_type" AS ENUM('image/jpeg', 'image/png', 'application/pdf');--> statement-breakpoint
CREATE TYPE "public"."pet_sex" AS ENUM('female', 'male');--> statement-breakpoint
CREATE TYPE "public"."pet_species" AS ENUM('dog', 'cat');--> statement-breakpoint
CREATE TYPE "public"."submission_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."store_name" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('user', 'moderator');--> statement-breakpoint
CREATE TABLE "attachment_contents" (
	"pet_id" uuid NOT NULL,
	"attachment_id" uuid NOT NULL,
	"uploader_id" uuid,
	"mime_type" "attachment_mime_type" NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "attachment_contents_pkey" PRIMARY KEY("pet_id","attachment_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"salt" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_changes" (
	"barcode" text PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "catalogue_changes_revision_unique" UNIQUE("revision")
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"creator_id" uuid NOT NULL,
	"invite_code" char(6) NOT NULL,
	"invite_expires_at" timestamp (3) with time zone NOT NULL,
	"synced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "households_creator_id_unique" UNIQUE("creator_id"),
	CONSTRAINT "households_invite_code_unique" UNIQUE("invite_code")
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
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"allergen_id" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"outcome" "challenge_outcome",
	CONSTRAINT "challenges_pkey" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "daily_checks" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"date" date NOT NULL,
	"itch" smallint NOT NULL,
	"stool" smallint NOT NULL,
	"appetite" "check_appetite" NOT NULL,
	"note" text,
	CONSTRAINT "daily_checks_pkey" PRIMARY KEY("pet_id","id"),
	CONSTRAINT "daily_checks_itch_check" CHECK ("daily_checks"."itch" between 0 and 3),
	CONSTRAINT "daily_checks_stool_check" CHECK ("daily_checks"."stool" between 0 and 3)
);
--> statement-breakpoint
CREATE TABLE "diary_entries" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"product_barcode" text,
	"personal_food_id" uuid,
	"date" timestamp (3) with time zone NOT NULL,
	"food_text" text NOT NULL,
	"amount_grams" integer,
	"tolerance" "diary_tolerance" NOT NULL,
	"symptoms" text,
	CONSTRAINT "diary_entries_pkey" PRIMARY KEY("pet_id","id"),
	CONSTRAINT "diary_entries_amount_grams_check" CHECK ("diary_entries"."amount_grams" between 0 and 10000)
);
--> statement-breakpoint
CREATE TABLE "elimination_plans" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"protein" text,
	"carb" text,
	"prescribed_food" text,
	"start_date" date NOT NULL,
	"length_days" smallint NOT NULL,
	"phase" "plan_phase" NOT NULL,
	"challenge_allergen_id" text,
	"completed_on" date,
	CONSTRAINT "elimination_plans_pkey" PRIMARY KEY("pet_id","id"),
	CONSTRAINT "elimination_plans_length_days_check" CHECK ("elimination_plans"."length_days" between 42 and 84)
);
--> statement-breakpoint
CREATE TABLE "trial_foods" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"product_barcode" text,
	"personal_food_id" uuid,
	"name" text NOT NULL,
	CONSTRAINT "trial_foods_pkey" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "doses" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"reminder_id" uuid NOT NULL,
	"scheduled_at" text NOT NULL,
	"given_at" timestamp (3) with time zone NOT NULL,
	"given_by_name" text NOT NULL,
	CONSTRAINT "doses_pkey" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "findings" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"attachment_ids" uuid[] NOT NULL,
	CONSTRAINT "findings_pkey" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"type" "reminder_type" NOT NULL,
	"title" text NOT NULL,
	"dose" text,
	"at" text NOT NULL,
	"additional_times" text[] NOT NULL,
	"repeat" "reminder_repeat" NOT NULL,
	"end_date" date,
	"active" boolean NOT NULL,
	CONSTRAINT "reminders_pkey" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "vaccinations" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"name" text NOT NULL,
	"given_on" date NOT NULL,
	"due_on" date,
	CONSTRAINT "vaccinations_pkey" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "weight_entries" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kg" double precision NOT NULL,
	CONSTRAINT "weight_entries_pkey" PRIMARY KEY("pet_id","id"),
	CONSTRAINT "weight_entries_kg_check" CHECK ("weight_entries"."kg" between 0.1 and 120)
);
--> statement-breakpoint
CREATE TABLE "allergies" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"allergen_id" text,
	"free_text" text,
	"status" "allergy_status" NOT NULL,
	"note" text,
	CONSTRAINT "allergies_pkey" PRIMARY KEY("pet_id","id"),
	CONSTRAINT "allergies_allergen_check" CHECK (num_nonnulls("allergies"."allergen_id", "allergies"."free_text") > 0)
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"pet_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" "attachment_mime_type" NOT NULL,
	CONSTRAINT "attachments_pkey" PRIMARY KEY("pet_id","id")
);
--> statement-breakpoint
CREATE TABLE "erased_pets" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid,
	"household_id" uuid,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pets_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" varchar(40) NOT NULL,
	"species" "pet_species" NOT NULL,
	"birth_date" date,
	"sex" "pet_sex",
	"breed" text,
	"chip_number" text,
	"vet_name" text,
	"vet_phone" text,
	"photo_attachment_id" uuid,
	"notes" text,
	CONSTRAINT "pets_owner_check" CHECK (num_nonnulls("pets"."user_id", "pets"."household_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "personal_foods" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"barcode" text,
	"ingredients_text" text NOT NULL,
	CONSTRAINT "personal_foods_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"product_barcode" text,
	"personal_food_id" uuid,
	"scanned_pet_id" uuid,
	"name" text NOT NULL,
	"scanned_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "scans_pkey" PRIMARY KEY("user_id","id")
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
CREATE TABLE "subscriptions" (
	"store" "store_name" NOT NULL,
	"subscription_id" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"active_until" timestamp (3) with time zone,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_pkey" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "issued_timestamps" (
	"user_id" uuid NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "issued_timestamps_pkey" PRIMARY KEY("user_id","since")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" varchar(60) NOT NULL,
	"phone_number" varchar(40),
	"role" "user_role" DEFAULT 'user' NOT NULL,
	"household_id" uuid,
	"household_joined_at" timestamp (3) with time zone,
	"is_pro" boolean DEFAULT false NOT NULL,
	"pro_expires_at" timestamp (3) with time zone,
	"intro_seen" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"synced_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "attachment_contents" ADD CONSTRAINT "attachment_contents_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachment_contents" ADD CONSTRAINT "attachment_contents_attachment_fk" FOREIGN KEY ("pet_id","attachment_id") REFERENCES "public"."attachments"("pet_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "households" ADD CONSTRAINT "households_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_plan_fk" FOREIGN KEY ("pet_id","plan_id") REFERENCES "public"."elimination_plans"("pet_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_checks" ADD CONSTRAINT "daily_checks_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_checks" ADD CONSTRAINT "daily_checks_plan_fk" FOREIGN KEY ("pet_id","plan_id") REFERENCES "public"."elimination_plans"("pet_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "elimination_plans" ADD CONSTRAINT "elimination_plans_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trial_foods" ADD CONSTRAINT "trial_foods_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trial_foods" ADD CONSTRAINT "trial_foods_plan_fk" FOREIGN KEY ("pet_id","plan_id") REFERENCES "public"."elimination_plans"("pet_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doses" ADD CONSTRAINT "doses_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doses" ADD CONSTRAINT "doses_reminder_fk" FOREIGN KEY ("pet_id","reminder_id") REFERENCES "public"."reminders"("pet_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vaccinations" ADD CONSTRAINT "vaccinations_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weight_entries" ADD CONSTRAINT "weight_entries_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allergies" ADD CONSTRAINT "allergies_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_foods" ADD CONSTRAINT "personal_foods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submission_photos" ADD CONSTRAINT "submission_photos_submission_id_submissions_id_fk" FOREIGN KEY ("submission_id") REFERENCES "public"."submissions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_submitted_by_users_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issued_timestamps" ADD CONSTRAINT "issued_timestamps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachment_contents_uploader_id_index" ON "attachment_contents" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "challenges_synced_at_index" ON "challenges" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "daily_checks_synced_at_index" ON "daily_checks" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "diary_entries_synced_at_index" ON "diary_entries" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "elimination_plans_synced_at_index" ON "elimination_plans" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "trial_foods_synced_at_index" ON "trial_foods" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "doses_synced_at_index" ON "doses" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "findings_synced_at_index" ON "findings" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "reminders_synced_at_index" ON "reminders" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "vaccinations_synced_at_index" ON "vaccinations" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "weight_entries_synced_at_index" ON "weight_entries" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "allergies_synced_at_index" ON "allergies" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "attachments_synced_at_index" ON "attachments" USING btree ("pet_id","synced_at");--> statement-breakpoint
CREATE INDEX "pets_user_id_index" ON "pets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pets_household_id_index" ON "pets" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "personal_foods_synced_at_index" ON "personal_foods" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "scans_synced_at_index" ON "scans" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_pending_barcode_index" ON "submissions" USING btree ("barcode") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "submissions_submitted_by_index" ON "submissions" USING btree ("submitted_by","created_at");--> statement-breakpoint
CREATE INDEX "submissions_decided_by_index" ON "submissions" USING btree ("decided_by");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_household_id_index" ON "users" USING btree ("household_id");