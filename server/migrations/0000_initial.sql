CREATE TABLE "cached_lookups" (
	"flight_number" text NOT NULL,
	"date" date NOT NULL,
	"result" json NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "cached_lookups_flight_number_date_pk" PRIMARY KEY("flight_number","date")
);
--> statement-breakpoint
CREATE TABLE "cached_paths" (
	"lookup_id" text PRIMARY KEY NOT NULL,
	"points" json NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "followed_legs" (
	"lookup_id" text PRIMARY KEY NOT NULL,
	"leg" json NOT NULL,
	"last_position" json,
	"refreshed_at" timestamp with time zone NOT NULL,
	"next_cycle_at" timestamp with time zone NOT NULL,
	"last_followed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"install_id" uuid NOT NULL,
	"flight_id" uuid NOT NULL,
	"lookup_id" text NOT NULL,
	"start_token" text,
	"update_token" text,
	"activity_started_at" timestamp with time zone,
	"pushed_props" json,
	"pushed_at" timestamp with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone,
	CONSTRAINT "follows_install_id_flight_id_pk" PRIMARY KEY("install_id","flight_id")
);
--> statement-breakpoint
CREATE TABLE "provider_usage" (
	"utc_date" date PRIMARY KEY NOT NULL,
	"call_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_lookup_id_followed_legs_lookup_id_fk" FOREIGN KEY ("lookup_id") REFERENCES "public"."followed_legs"("lookup_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "followed_legs_next_cycle_at_index" ON "followed_legs" USING btree ("next_cycle_at");--> statement-breakpoint
CREATE INDEX "follows_lookup_id_index" ON "follows" USING btree ("lookup_id");