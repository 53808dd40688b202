CREATE TYPE "public"."store_name" AS ENUM('apple', 'google');--> statement-breakpoint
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
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");