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
	`base_hlc_timestamps` text,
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
	`base_hlc_timestamps` text,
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
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`key` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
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
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`year_id` text NOT NULL,
	`index` integer NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	FOREIGN KEY (`year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `terms_year` ON `terms` (`year_id`);--> statement-breakpoint
CREATE TABLE `strokes` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`surface_id` text NOT NULL,
	`stacking_index` integer NOT NULL,
	`kind` text NOT NULL,
	`color` text NOT NULL,
	`width` real NOT NULL,
	`points` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `strokes_surface` ON `strokes` (`surface_id`,`stacking_index`);--> statement-breakpoint
CREATE TABLE `surface_images` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`surface_id` text NOT NULL,
	`stacking_index` integer NOT NULL,
	`file_path` text NOT NULL,
	`center_x` real NOT NULL,
	`center_y` real NOT NULL,
	`width` real NOT NULL,
	`height` real NOT NULL,
	`rotation` real NOT NULL,
	`crop_x` real NOT NULL,
	`crop_y` real NOT NULL,
	`crop_width` real NOT NULL,
	`crop_height` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `surface_images_surface` ON `surface_images` (`surface_id`,`stacking_index`);--> statement-breakpoint
CREATE TABLE `local_notebook_visits` (
	`notebook_id` text PRIMARY KEY NOT NULL,
	`opened_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notebooks` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text,
	`title` text NOT NULL,
	`cover_color` text NOT NULL,
	`orientation` text NOT NULL,
	`paper` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `notebooks_group` ON `notebooks` (`group_id`);--> statement-breakpoint
CREATE TABLE `pages` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`notebook_id` text NOT NULL,
	`sort_key` text NOT NULL,
	`paper` text NOT NULL,
	`is_bookmarked` integer DEFAULT false NOT NULL,
	`bookmark_name` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`notebook_id`) REFERENCES `notebooks`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `pages_notebook` ON `pages` (`notebook_id`,`deleted_at`,`sort_key`,`id`);--> statement-breakpoint
CREATE TABLE `local_criteria` (
	`id` text PRIMARY KEY NOT NULL,
	`version` text NOT NULL,
	`block_id` text NOT NULL,
	`specific_competence_id` text,
	`position` integer NOT NULL,
	`code` text NOT NULL,
	`text` text NOT NULL,
	`competence_codes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `local_criteria_block` ON `local_criteria` (`block_id`);--> statement-breakpoint
CREATE TABLE `local_curriculum_blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`scope` text NOT NULL,
	`version` text NOT NULL,
	`name` text NOT NULL,
	`levels` text NOT NULL,
	`legal_reference` text NOT NULL,
	`is_incomplete` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `group_curricula` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`block_id` text NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `group_curricula_group` ON `group_curricula` (`group_id`);--> statement-breakpoint
CREATE TABLE `local_catalogues` (
	`scope` text PRIMARY KEY NOT NULL,
	`version` text NOT NULL,
	`credits` text NOT NULL,
	`legal_references` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_specific_competences` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`material_id` text NOT NULL,
	`page_index` integer NOT NULL,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `annotations_material` ON `annotations` (`material_id`);--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`unit_id` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`sort_key` text NOT NULL,
	`file_path` text,
	`page_runs` text,
	`url` text,
	`body` text,
	`notebook_id` text,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`notebook_id`) REFERENCES `notebooks`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `materials_unit` ON `materials` (`unit_id`);--> statement-breakpoint
CREATE INDEX `materials_notebook` ON `materials` (`notebook_id`);--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`title` text NOT NULL,
	`sort_key` text NOT NULL,
	`criterion_ids` text DEFAULT '[]' NOT NULL,
	`source_unit_id` text,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `units_group` ON `units` (`group_id`);--> statement-breakpoint
CREATE TABLE `calendar_events` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`start_time` text,
	`end_time` text,
	`location` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `calendar_events_end` ON `calendar_events` (`end_date`);--> statement-breakpoint
CREATE TABLE `lesson_progress` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`lesson_id` text NOT NULL,
	`status` text NOT NULL,
	`resume_material_id` text,
	`resume_page` integer,
	`note` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`lesson_id`) REFERENCES `lessons`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `lesson_progress_lesson` ON `lesson_progress` (`lesson_id`);--> statement-breakpoint
CREATE TABLE `lessons` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`slot_id` text,
	`date` text,
	`start_time` text,
	`end_time` text,
	`room` text DEFAULT '' NOT NULL,
	`sort_key` text,
	`plan` text DEFAULT '' NOT NULL,
	`homework` text DEFAULT '' NOT NULL,
	`unit_id` text,
	`excluded_material_ids` text DEFAULT '[]' NOT NULL,
	`is_cancelled` integer DEFAULT false NOT NULL,
	`is_pinned` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`slot_id`) REFERENCES `timetable_slots`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `lessons_group_date` ON `lessons` (`group_id`,`date`);--> statement-breakpoint
CREATE INDEX `lessons_slot` ON `lessons` (`slot_id`);--> statement-breakpoint
CREATE INDEX `lessons_unit` ON `lessons` (`unit_id`);--> statement-breakpoint
CREATE TABLE `periods` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`year_id` text NOT NULL,
	`start_time` text NOT NULL,
	`end_time` text NOT NULL,
	`is_break` integer DEFAULT false NOT NULL,
	`valid_from` text,
	FOREIGN KEY (`year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `periods_year` ON `periods` (`year_id`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`title` text NOT NULL,
	`due_date` text,
	`lesson_id` text,
	`created_at` integer NOT NULL,
	`completed_at` integer,
	FOREIGN KEY (`lesson_id`) REFERENCES `lessons`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `tasks_lesson` ON `tasks` (`lesson_id`);--> statement-breakpoint
CREATE INDEX `tasks_completed` ON `tasks` (`completed_at`);--> statement-breakpoint
CREATE TABLE `timetable_slots` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`year_id` text NOT NULL,
	`kind` text NOT NULL,
	`group_id` text,
	`title` text DEFAULT '' NOT NULL,
	`weekday` integer NOT NULL,
	`start_time` text NOT NULL,
	`end_time` text NOT NULL,
	`room` text DEFAULT '' NOT NULL,
	`valid_from` text,
	`valid_until` text,
	FOREIGN KEY (`year_id`) REFERENCES `school_years`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `timetable_slots_year` ON `timetable_slots` (`year_id`);--> statement-breakpoint
CREATE INDEX `timetable_slots_group` ON `timetable_slots` (`group_id`);--> statement-breakpoint
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`term_id` text NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	`guidance_only` integer DEFAULT false NOT NULL,
	`rubric_id` text,
	`criterion_ids` text NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`term_id`) REFERENCES `terms`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `activities_group` ON `activities` (`group_id`);--> statement-breakpoint
CREATE INDEX `activities_term` ON `activities` (`term_id`);--> statement-breakpoint
CREATE TABLE `assessments` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`student_id` text NOT NULL,
	`period_id` text NOT NULL,
	`mark` text,
	`comment` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `assessments_student` ON `assessments` (`student_id`);--> statement-breakpoint
CREATE TABLE `grades` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`activity_id` text NOT NULL,
	`student_id` text NOT NULL,
	`value_tenths` integer,
	`status` text,
	`is_submitted` integer DEFAULT false NOT NULL,
	`comment` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `grades_activity` ON `grades` (`activity_id`);--> statement-breakpoint
CREATE INDEX `grades_student` ON `grades` (`student_id`);--> statement-breakpoint
CREATE TABLE `student_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`student_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `student_notes_student` ON `student_notes` (`student_id`);--> statement-breakpoint
CREATE TABLE `students` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`display_name` text NOT NULL,
	`list_number` integer NOT NULL,
	`is_withdrawn` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `students_group` ON `students` (`group_id`);--> statement-breakpoint
CREATE TABLE `type_weights` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`type` text NOT NULL,
	`weight_tenths` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `type_weights_group` ON `type_weights` (`group_id`);--> statement-breakpoint
CREATE TABLE `rubric_scores` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`activity_id` text NOT NULL,
	`student_id` text NOT NULL,
	`rubric_id` text NOT NULL,
	`selections` text NOT NULL,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`rubric_id`) REFERENCES `rubrics`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `rubric_scores_activity` ON `rubric_scores` (`activity_id`);--> statement-breakpoint
CREATE INDEX `rubric_scores_student` ON `rubric_scores` (`student_id`);--> statement-breakpoint
CREATE INDEX `rubric_scores_rubric` ON `rubric_scores` (`rubric_id`);--> statement-breakpoint
CREATE TABLE `rubrics` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`title` text NOT NULL,
	`levels` text NOT NULL,
	`rows` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exam_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`exam_id` text NOT NULL,
	`sort_key` text NOT NULL,
	`text` text NOT NULL,
	`points` real NOT NULL,
	`answer` text NOT NULL,
	`file_path` text,
	`criterion_ids` text NOT NULL,
	FOREIGN KEY (`exam_id`) REFERENCES `exams`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `exam_questions_exam` ON `exam_questions` (`exam_id`);--> statement-breakpoint
CREATE TABLE `exams` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text,
	`activity_id` text,
	`title` text NOT NULL,
	`heading` text NOT NULL,
	`date` text,
	`instructions` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `exams_group` ON `exams` (`group_id`);--> statement-breakpoint
CREATE INDEX `exams_activity` ON `exams` (`activity_id`);--> statement-breakpoint
CREATE TABLE `challenge_results` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`kind` text NOT NULL,
	`target_sec` integer NOT NULL,
	`score_sec` integer NOT NULL,
	`is_won` integer NOT NULL,
	`finished_at` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `challenge_results_group` ON `challenge_results` (`group_id`);--> statement-breakpoint
CREATE TABLE `challenges` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`kind` text NOT NULL,
	`target_sec` integer NOT NULL,
	`prize` text NOT NULL,
	`prize_marble_count` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `challenges_group` ON `challenges` (`group_id`);--> statement-breakpoint
CREATE TABLE `ideas` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`text` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `marble_jars` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`marble_count` integer NOT NULL,
	`target` integer NOT NULL,
	`reward` text NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `marble_jars_group` ON `marble_jars` (`group_id`);--> statement-breakpoint
CREATE TABLE `noise_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`amber_db` integer NOT NULL,
	`red_db` integer NOT NULL,
	`started_at` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`red_seconds` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `noise_sessions_group` ON `noise_sessions` (`group_id`,`started_at`);--> statement-breakpoint
CREATE TABLE `noise_thresholds` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`amber_db` integer NOT NULL,
	`red_db` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `noise_thresholds_group` ON `noise_thresholds` (`group_id`);--> statement-breakpoint
CREATE TABLE `wheel_items` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`label` text NOT NULL,
	`sort_key` text NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `wheel_items_group` ON `wheel_items` (`group_id`);--> statement-breakpoint
CREATE TABLE `wheels` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`source` text NOT NULL,
	`excludes_drawn` integer NOT NULL,
	`drawn_ids` text NOT NULL,
	`earned_spin_count` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `wheels_group` ON `wheels` (`group_id`);--> statement-breakpoint
CREATE TABLE `class_boards` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`group_id` text NOT NULL,
	`notebook_id` text,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`notebook_id`) REFERENCES `notebooks`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `class_boards_group` ON `class_boards` (`group_id`);--> statement-breakpoint
CREATE INDEX `class_boards_notebook` ON `class_boards` (`notebook_id`);--> statement-breakpoint
CREATE TABLE `local_running_class` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_purge_conflict_records` (
	`purge_id` text NOT NULL,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`encoded_record` text NOT NULL,
	`file_path` text,
	PRIMARY KEY(`purge_id`, `table_name`, `record_id`),
	FOREIGN KEY (`purge_id`) REFERENCES `local_purge_conflicts`(`purge_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `local_purge_conflicts` (
	`purge_id` text PRIMARY KEY NOT NULL,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`names` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purges` (
	`id` text PRIMARY KEY NOT NULL,
	`hlc_timestamp` text NOT NULL,
	`base_hlc_timestamps` text,
	`deleted_at` integer,
	`root_table_name` text NOT NULL,
	`root_id` text NOT NULL,
	`seen_hlc_timestamps` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_lost_values` (
	`hlc_timestamp` text PRIMARY KEY NOT NULL,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`values` text NOT NULL,
	`lost_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_sync_attachments` (
	`name` text PRIMARY KEY NOT NULL,
	`manifest` text NOT NULL,
	`was_referenced` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`name`) REFERENCES `local_sync_files`(`name`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `local_sync_files` (
	`name` text PRIMARY KEY NOT NULL,
	`key` text NOT NULL,
	`is_verified` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `local_sync_files_key` ON `local_sync_files` (`key`);--> statement-breakpoint
CREATE TABLE `local_sync_state` (
	`directory_name` text NOT NULL,
	`last_sync_at` integer
);
--> statement-breakpoint
CREATE TABLE `local_backup_state` (
	`last_backup_at` integer NOT NULL
);
