CREATE TABLE `attributions` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`url` text NOT NULL,
	`license` text
);
--> statement-breakpoint
CREATE TABLE `film_flights` (
	`film_id` text NOT NULL,
	`flight_id` text NOT NULL,
	`leg_index` integer NOT NULL,
	PRIMARY KEY(`film_id`, `leg_index`),
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `film_flights_flight_index` ON `film_flights` (`flight_id`);--> statement-breakpoint
CREATE TABLE `films` (
	`id` text PRIMARY KEY NOT NULL,
	`local_uri` text,
	`thumbnail_uri` text,
	`length_sec` integer NOT NULL,
	`state` text NOT NULL,
	`error_code` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`flight_id` text NOT NULL,
	`local_uri` text NOT NULL,
	`taken_at` text,
	`lat` real,
	`lon` real,
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_flight_index` ON `photos` (`flight_id`);--> statement-breakpoint
CREATE TABLE `airports` (
	`id` text PRIMARY KEY NOT NULL,
	`iata` text,
	`icao` text,
	`name` text NOT NULL,
	`city` text NOT NULL,
	`country` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`tz` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `flight_routes` (
	`flight_id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`vertices` text NOT NULL,
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `flights` (
	`id` text PRIMARY KEY NOT NULL,
	`flight_number` text,
	`airline` text,
	`date` text NOT NULL,
	`dep_airport_id` text NOT NULL,
	`arr_airport_id` text NOT NULL,
	`planned_arr_airport_id` text,
	`dep_icao` text,
	`arr_icao` text,
	`sched_dep` text,
	`sched_arr` text,
	`actual_dep` text,
	`actual_arr` text,
	`aircraft_type` text,
	`aircraft_model_id` text,
	`route_source` text NOT NULL,
	`route_outline` text,
	`distance_km` real NOT NULL,
	`duration_min` integer,
	`created_at` text NOT NULL,
	`lookup_id` text,
	`has_used_registration` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`dep_airport_id`) REFERENCES `airports`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`arr_airport_id`) REFERENCES `airports`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`planned_arr_airport_id`) REFERENCES `airports`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `flights_date_index` ON `flights` (`date`,`sched_dep`);--> statement-breakpoint
CREATE TABLE `live_follows` (
	`flight_id` text PRIMARY KEY NOT NULL,
	`state` text DEFAULT 'waiting' NOT NULL,
	`start_error` text,
	`last_status` text,
	`status_leg_key` text,
	`server_follow` text,
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `deleted_watch_recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`flight_id` text NOT NULL,
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`flight_id` text NOT NULL,
	`state` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`point_count` integer DEFAULT 0 NOT NULL,
	`device` text NOT NULL,
	`stop_reason` text,
	`length_km` real DEFAULT 0 NOT NULL,
	`last_fix` text,
	`filter_state` text,
	`landing_state` text,
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `recordings_flight_index` ON `recordings` (`flight_id`);--> statement-breakpoint
CREATE INDEX `recordings_state_index` ON `recordings` (`state`);--> statement-breakpoint
CREATE TABLE `route_points` (
	`flight_id` text NOT NULL,
	`recording_id` text,
	`seq` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`alt_m` real,
	`t` integer,
	`source` text NOT NULL,
	FOREIGN KEY (`flight_id`) REFERENCES `flights`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `route_points_flight_index` ON `route_points` (`flight_id`,`source`,`seq`);--> statement-breakpoint
CREATE UNIQUE INDEX `route_points_recording_index` ON `route_points` (`recording_id`,`t`);--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`free_used` integer NOT NULL,
	`free_total` integer NOT NULL,
	CONSTRAINT "entitlement_range" CHECK(free_used BETWEEN 0 AND free_total)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`lock_screen_enabled` integer DEFAULT false NOT NULL,
	`units` text
);
