CREATE TABLE "client_usage" (
	"utc_date" date NOT NULL,
	"scope" text NOT NULL,
	"client_key" text NOT NULL,
	"call_count" integer NOT NULL,
	CONSTRAINT "client_usage_utc_date_scope_client_key_pk" PRIMARY KEY("utc_date","scope","client_key")
);
--> statement-breakpoint
CREATE TABLE "pending_ends" (
	"token" text PRIMARY KEY NOT NULL,
	"props" json NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "followed_legs" ALTER COLUMN "leg" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "followed_legs" ADD COLUMN "fetched_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "follows" ADD COLUMN "address_bucket" integer;--> statement-breakpoint
UPDATE "followed_legs" SET "fetched_at" = "refreshed_at";
