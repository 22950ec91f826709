CREATE TABLE `event_outcomes` (
	`event_id` text NOT NULL,
	`occurrence_at` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`event_id`, `occurrence_at`),
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "status_values" CHECK("event_outcomes"."status" IN ('done', 'skipped'))
);
--> statement-breakpoint
CREATE INDEX `event_outcomes_occurrence_at` ON `event_outcomes` (`occurrence_at`);--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`at` text NOT NULL,
	`place` text,
	`repeat` text NOT NULL,
	`repeat_interval_days` integer,
	`repeat_weekdays` text,
	`end_date` text,
	`reminder_min` integer,
	`notification_ids` text NOT NULL,
	`suggestion_key` text,
	`notes` text,
	CONSTRAINT "kind_values" CHECK("events"."kind" IN ('appointment', 'treatment')),
	CONSTRAINT "repeat_values" CHECK("events"."repeat" IN ('none', 'daily', 'weekly')),
	CONSTRAINT "repeat_interval_days_minimum" CHECK("events"."repeat_interval_days" >= 1),
	CONSTRAINT "reminder_min_minimum" CHECK("events"."reminder_min" >= 0)
);
--> statement-breakpoint
CREATE INDEX `events_repeat_at` ON `events` (`repeat`,`at`);--> statement-breakpoint
CREATE INDEX `events_with_notifications` ON `events` (`id`) WHERE notification_ids <> '[]';--> statement-breakpoint
CREATE TABLE `snoozes` (
	`id` text PRIMARY KEY NOT NULL,
	`target` text NOT NULL,
	`fire_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `collection_periods` (
	`id` text PRIMARY KEY NOT NULL,
	`start_at` text NOT NULL,
	`duration_hours` integer NOT NULL,
	CONSTRAINT "duration_hours_values" CHECK("collection_periods"."duration_hours" IN (24, 48))
);
--> statement-breakpoint
CREATE INDEX `collection_periods_start_at` ON `collection_periods` (`start_at`);--> statement-breakpoint
CREATE TABLE `intake_outputs` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`at` text NOT NULL,
	`date` text GENERATED ALWAYS AS (substr(at, 1, 10)) STORED NOT NULL,
	`volume_ml` integer,
	`drink_type` text,
	`bristol` integer,
	`nappy_content` text,
	`nappy_weight_g` integer,
	`nappy_dry_weight_g` integer,
	`notes` text,
	CONSTRAINT "kind_values" CHECK("intake_outputs"."kind" IN ('drink', 'urine', 'stool', 'vomit', 'nappy')),
	CONSTRAINT "nappy_content_values" CHECK("intake_outputs"."nappy_content" IN ('wet', 'stool', 'mixed')),
	CONSTRAINT "volume_ml_range" CHECK("intake_outputs"."volume_ml" BETWEEN 0 AND 5000),
	CONSTRAINT "bristol_range" CHECK("intake_outputs"."bristol" BETWEEN 1 AND 7)
);
--> statement-breakpoint
CREATE INDEX `intake_outputs_date` ON `intake_outputs` (`date`,`kind`,`drink_type`,`nappy_content`,`volume_ml`);--> statement-breakpoint
CREATE TABLE `qol_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`fatigue` integer NOT NULL,
	`pain` integer NOT NULL,
	`sleep` integer NOT NULL,
	`mood` integer NOT NULL,
	`social` integer NOT NULL,
	`score` integer NOT NULL,
	`notes` text,
	CONSTRAINT "fatigue_range" CHECK("qol_entries"."fatigue" BETWEEN 1 AND 5),
	CONSTRAINT "pain_range" CHECK("qol_entries"."pain" BETWEEN 1 AND 5),
	CONSTRAINT "sleep_range" CHECK("qol_entries"."sleep" BETWEEN 1 AND 5),
	CONSTRAINT "mood_range" CHECK("qol_entries"."mood" BETWEEN 1 AND 5),
	CONSTRAINT "social_range" CHECK("qol_entries"."social" BETWEEN 1 AND 5),
	CONSTRAINT "score_range" CHECK("qol_entries"."score" BETWEEN 0 AND 100)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `qol_entries_date_unique` ON `qol_entries` (`date`);--> statement-breakpoint
CREATE TABLE `quick_add_snapshots` (
	`id` integer PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`templates` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `active_infusions` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`prescription_id` text,
	`product` text NOT NULL,
	`prescribed_ml` integer NOT NULL,
	`prescribed_kcal` integer,
	`start_at` text NOT NULL,
	`expected_duration_min` integer,
	CONSTRAINT "type_values" CHECK("active_infusions"."type" IN ('PN', 'EN', 'IV')),
	CONSTRAINT "prescribed_ml_range" CHECK("active_infusions"."prescribed_ml" BETWEEN 0 AND 5000),
	CONSTRAINT "expected_duration_min_minimum" CHECK("active_infusions"."expected_duration_min" >= 1)
);
--> statement-breakpoint
CREATE TABLE `nutrition_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`prescription_id` text,
	`product` text NOT NULL,
	`prescribed_ml` integer NOT NULL,
	`prescribed_kcal` integer,
	`date` text NOT NULL,
	`given_ml` integer NOT NULL,
	`kcal` integer,
	`start_at` text,
	`end_at` text,
	`rate_ml_h` real,
	`notes` text,
	CONSTRAINT "type_values" CHECK("nutrition_entries"."type" IN ('PN', 'EN', 'IV')),
	CONSTRAINT "prescribed_ml_range" CHECK("nutrition_entries"."prescribed_ml" BETWEEN 0 AND 5000),
	CONSTRAINT "given_ml_range" CHECK("nutrition_entries"."given_ml" BETWEEN 0 AND 5000),
	CONSTRAINT "kcal_minimum" CHECK("nutrition_entries"."kcal" >= 0),
	CONSTRAINT "rate_ml_h_minimum" CHECK("nutrition_entries"."rate_ml_h" >= 0)
);
--> statement-breakpoint
CREATE INDEX `nutrition_entries_date` ON `nutrition_entries` (`date`);--> statement-breakpoint
CREATE INDEX `nutrition_entries_type_date` ON `nutrition_entries` (`type`,`date`);--> statement-breakpoint
CREATE TABLE `prescriptions` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`product` text NOT NULL,
	`volume_ml` integer NOT NULL,
	`kcal` integer,
	`doses_per_day` integer,
	`weekdays` text NOT NULL,
	`hours_start` text,
	`hours_end` text,
	`reminder_min` integer,
	`start_date` text NOT NULL,
	`end_date` text,
	`status` text NOT NULL,
	CONSTRAINT "type_values" CHECK("prescriptions"."type" IN ('PN', 'EN', 'IV')),
	CONSTRAINT "status_values" CHECK("prescriptions"."status" IN ('active', 'ended')),
	CONSTRAINT "volume_ml_range" CHECK("prescriptions"."volume_ml" BETWEEN 0 AND 5000),
	CONSTRAINT "kcal_minimum" CHECK("prescriptions"."kcal" >= 0),
	CONSTRAINT "doses_per_day_minimum" CHECK("prescriptions"."doses_per_day" >= 1)
);
--> statement-breakpoint
CREATE TABLE `parameter_values` (
	`id` text PRIMARY KEY NOT NULL,
	`parameter_id` text NOT NULL,
	`at` text NOT NULL,
	`date` text GENERATED ALWAYS AS (substr(at, 1, 10)) STORED NOT NULL,
	`value` real NOT NULL,
	FOREIGN KEY (`parameter_id`) REFERENCES `parameters`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `parameter_values_date` ON `parameter_values` (`date`);--> statement-breakpoint
CREATE INDEX `parameter_values_parameter_date` ON `parameter_values` (`parameter_id`,`date`);--> statement-breakpoint
CREATE TABLE `parameters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`low` real,
	`high` real,
	`archived` integer NOT NULL,
	`preset_key` text,
	CONSTRAINT "preset_key_values" CHECK("parameters"."preset_key" IN ('weight', 'temperature', 'bloodGlucose', 'heartRate'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `parameters_preset_key_unique` ON `parameters` (`preset_key`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`file_uri` text NOT NULL,
	`taken_at` text NOT NULL,
	`date` text GENERATED ALWAYS AS (substr(taken_at, 1, 10)) STORED NOT NULL,
	`caption` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	CONSTRAINT "width_minimum" CHECK("photos"."width" >= 1),
	CONSTRAINT "height_minimum" CHECK("photos"."height" >= 1)
);
--> statement-breakpoint
CREATE INDEX `photos_date` ON `photos` (`date`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`alias` text NOT NULL,
	`birth_date` text,
	`weight_kg` real,
	`height_cm` real,
	`diagnosis` text,
	`doctor_name` text,
	`doctor_notes` text,
	`uses_pn` integer NOT NULL,
	`uses_en` integer NOT NULL,
	`enabled_categories` text NOT NULL,
	`created_at` text NOT NULL,
	`nappy_dry_weight_g` integer,
	`min_urine_ml` integer,
	`max_stool_ml` integer,
	`max_other_drinks_ml` integer,
	`bowel_anatomy` text,
	`line_and_tube` text,
	`allergies` text,
	`team_phone` text,
	`team_instructions` text,
	CONSTRAINT "weight_kg_minimum" CHECK("profiles"."weight_kg" >= 0),
	CONSTRAINT "height_cm_minimum" CHECK("profiles"."height_cm" >= 0)
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`from_date` text NOT NULL,
	`to_date` text NOT NULL,
	`sections` text NOT NULL,
	`created_at` text NOT NULL,
	`file_uri` text NOT NULL
);
