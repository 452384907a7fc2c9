CREATE TABLE `local_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `local_outbox_record` ON `local_outbox` (`table_name`,`record_id`);--> statement-breakpoint
CREATE TABLE `purged_records` (
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`hlc_timestamp` text NOT NULL,
	PRIMARY KEY(`table_name`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamp` text,
	`deleted_at` integer,
	`subject_id` text NOT NULL,
	`name` text NOT NULL,
	`curriculum_level` text NOT NULL,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `groups_subject` ON `groups` (`subject_id`);--> statement-breakpoint
CREATE TABLE `school_years` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamp` text,
	`deleted_at` integer,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`is_archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shared_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamp` text,
	`deleted_at` integer,
	`key` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamp` text,
	`deleted_at` integer,
	`year_id` text NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	FOREIGN KEY (`year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `subjects_year` ON `subjects` (`year_id`);--> statement-breakpoint
CREATE TABLE `terms` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamp` text,
	`deleted_at` integer,
	`year_id` text NOT NULL,
	`index` integer NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	FOREIGN KEY (`year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `terms_year` ON `terms` (`year_id`);