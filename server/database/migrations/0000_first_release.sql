CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "retired_tokens" (
	"digest" text PRIMARY KEY NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"digest" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"place_digest" text DEFAULT '' NOT NULL,
	"used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"password_expires_at" timestamp with time zone,
	"recovery_digest" text,
	"role" text DEFAULT 'diver' NOT NULL,
	"display_name" text NOT NULL,
	"country" text NOT NULL,
	"units" text DEFAULT 'metric' NOT NULL,
	"cert_level" text DEFAULT 'none' NOT NULL,
	"operator_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "wrong_guesses" (
	"digest" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"user_id" uuid,
	"session_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"divers" integer NOT NULL,
	"seats" jsonb NOT NULL,
	"booker_dives" boolean DEFAULT true NOT NULL,
	"flight_at" timestamp with time zone,
	"price_per_diver" bigint NOT NULL,
	"total" bigint NOT NULL,
	"currency" text NOT NULL,
	"terms" text DEFAULT '' NOT NULL,
	"payment_ref" uuid,
	"walk_in" boolean DEFAULT false NOT NULL,
	"walk_in_phone" text,
	"search_text" text DEFAULT '' NOT NULL,
	"hold_expires_at" timestamp with time zone,
	"hold_extended" boolean DEFAULT false NOT NULL,
	"hold_slot" integer,
	"idempotency_key" text,
	"request_digest" text,
	"created_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	"confirmed_at" timestamp with time zone,
	"drops" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"cancelled_at" timestamp with time zone,
	"cancel_reason" text,
	"cancel_note" text DEFAULT '' NOT NULL,
	"moved_from_id" uuid,
	"moved_to_id" uuid,
	CONSTRAINT "bookings_total" CHECK ("bookings"."divers" > 0 and "bookings"."total" = "bookings"."price_per_diver" * "bookings"."divers")
);
--> statement-breakpoint
CREATE TABLE "companions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"cert_level" text NOT NULL,
	"birth_date" date,
	"gear_sizes" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diver_details" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"birth_date" date,
	"phone" text,
	"gear_sizes" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waitlist" (
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"divers" integer NOT NULL,
	CONSTRAINT "waitlist_session_id_user_id_pk" PRIMARY KEY("session_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	CONSTRAINT "applications_operator" UNIQUE("operator_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"digest" text NOT NULL,
	"ending" text NOT NULL,
	"operator_id" uuid NOT NULL,
	"invited_by" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_digest" UNIQUE("digest")
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"destination_id" uuid NOT NULL,
	"status" text NOT NULL,
	"status_reason" text DEFAULT '' NOT NULL,
	"shop_address_text" text NOT NULL,
	"payout_account_ref" text DEFAULT '' NOT NULL,
	"currency" text NOT NULL,
	"phone" text NOT NULL,
	"terms" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "condition_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"destination_id" uuid NOT NULL,
	"site_id" uuid,
	"kind" text NOT NULL,
	"hour" timestamp with time zone NOT NULL,
	"time" timestamp with time zone NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	"source_kind" text NOT NULL,
	"source_name" text NOT NULL,
	"operator_id" uuid,
	"station_id" uuid,
	"air_temp_c" double precision,
	"wind_kmh" double precision,
	"wave_height_m" double precision,
	"swell_height_m" double precision,
	"sea_temp_c" double precision,
	"air_visibility_km" double precision,
	CONSTRAINT "condition_reports_slot" UNIQUE NULLS NOT DISTINCT("destination_id","site_id","hour","kind","source_kind","operator_id","station_id")
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key_digest" text NOT NULL,
	"name" text NOT NULL,
	"destination_id" uuid NOT NULL,
	"operator_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"last_posted_at" timestamp with time zone,
	CONSTRAINT "stations_key_digest" UNIQUE("key_digest")
);
--> statement-breakpoint
CREATE TABLE "gear_claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"holder_id" uuid,
	"line_id" uuid,
	"kind" text NOT NULL,
	"qty" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"out" boolean DEFAULT false NOT NULL,
	"held_until" timestamp with time zone,
	"note" text DEFAULT '' NOT NULL,
	"horizon" date GENERATED ALWAYS AS (case when "out" or end_date is null then 'infinity'::date else end_date end) STORED NOT NULL,
	CONSTRAINT "gear_claims_qty" CHECK ("gear_claims"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "gear_extensions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"status" text NOT NULL,
	"end_date" date NOT NULL,
	"lines" jsonb NOT NULL,
	"total" bigint NOT NULL,
	"hold_expires_at" timestamp with time zone NOT NULL,
	"grace_given" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gear_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"size" text,
	"rent_per_day" bigint,
	"sale_price" bigint,
	"stock" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "gear_items_stock" CHECK ("gear_items"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "gear_order_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"gear_item_id" uuid NOT NULL,
	"name" text NOT NULL,
	"size" text,
	"category" text NOT NULL,
	"mode" text NOT NULL,
	"qty" integer NOT NULL,
	"start_date" date,
	"end_date" date,
	"unit_price" bigint NOT NULL,
	"line_total" bigint NOT NULL,
	"seat" integer,
	"for_name" text,
	"cancelled" boolean DEFAULT false NOT NULL,
	"dispatched" boolean DEFAULT false NOT NULL,
	"returned_qty" integer DEFAULT 0 NOT NULL,
	"damage_note" text DEFAULT '' NOT NULL,
	CONSTRAINT "gear_order_lines_qty" CHECK ("gear_order_lines"."qty" > 0 and "gear_order_lines"."returned_qty" between 0 and "gear_order_lines"."qty")
);
--> statement-breakpoint
CREATE TABLE "gear_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "gear_orders_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"reference" text NOT NULL,
	"user_id" uuid,
	"operator_id" uuid NOT NULL,
	"booking_id" uuid,
	"trip_change" text,
	"suggested_day" date,
	"status" text NOT NULL,
	"cancel_reason" text,
	"cancel_note" text DEFAULT '' NOT NULL,
	"fulfilment" text NOT NULL,
	"delivery_site_id" uuid,
	"day" date NOT NULL,
	"handover_from" text,
	"handover_to" text,
	"return_method" text,
	"meeting_note" text DEFAULT '' NOT NULL,
	"customer_name" text NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"search_text" text NOT NULL,
	"counter" boolean DEFAULT false NOT NULL,
	"delivery_fee" bigint NOT NULL,
	"total" bigint NOT NULL,
	"currency" text NOT NULL,
	"payment_ref" uuid,
	"hold_expires_at" timestamp with time zone,
	"grace_given" boolean DEFAULT false NOT NULL,
	"reminder" text,
	"created_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	"confirmed_at" timestamp with time zone,
	"ready_at" timestamp with time zone,
	"dispatched_at" timestamp with time zone,
	"returned_at" timestamp with time zone,
	"completed_at" timestamp with time zone,
	"cancelled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "gear_products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gear_shops" (
	"operator_id" uuid PRIMARY KEY NOT NULL,
	"settings" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guide_feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "guide_feedback_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"destination_id" uuid NOT NULL,
	"site_id" uuid,
	"report_id" uuid,
	"reason" text,
	"text" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"accepted" boolean,
	CONSTRAINT "guide_feedback_one_flag" UNIQUE("report_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "hidden_authors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	CONSTRAINT "hidden_authors_once" UNIQUE("user_id","author_id")
);
--> statement-breakpoint
CREATE TABLE "site_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"rating" integer NOT NULL,
	"visibility_m" double precision,
	"animal_keys" text[] NOT NULL,
	"tip" text NOT NULL,
	"booked" boolean NOT NULL,
	"taken_down" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone,
	CONSTRAINT "site_reports_one_a_day" UNIQUE("user_id","site_id","date")
);
--> statement-breakpoint
CREATE TABLE "wishes" (
	"user_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	CONSTRAINT "wishes_user_id_place_id_pk" PRIMARY KEY("user_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "animals" (
	"key" text collate "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"words" text collate "C" NOT NULL,
	"listed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "destinations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"best_months" integer[] DEFAULT '{}' NOT NULL,
	"photo_id" uuid,
	"photo_credit" text DEFAULT '' NOT NULL,
	"checked_on" date,
	"sources" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"tide" jsonb,
	"status" text DEFAULT 'published' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"sort_name" text collate "C" DEFAULT '' NOT NULL,
	"words" text collate "C" DEFAULT '' NOT NULL,
	"starter_key" text,
	"country" text NOT NULL,
	"time_zone" text NOT NULL,
	"overview" text DEFAULT '' NOT NULL,
	"regulations" text DEFAULT '' NOT NULL,
	"rules" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"water_temp_min_c" double precision,
	"water_temp_max_c" double precision,
	"emergency_number" text,
	"emergency_note" text DEFAULT '' NOT NULL,
	"site_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "destinations_starter_key" UNIQUE("starter_key")
);
--> statement-breakpoint
CREATE TABLE "site_animals" (
	"site_id" uuid NOT NULL,
	"animal_key" text collate "C" NOT NULL,
	"sort_name" text collate "C" NOT NULL,
	CONSTRAINT "site_animals_site_id_animal_key_pk" PRIMARY KEY("site_id","animal_key")
);
--> statement-breakpoint
CREATE TABLE "site_words" (
	"site_id" uuid NOT NULL,
	"word" text collate "C" NOT NULL,
	"tier" smallint NOT NULL,
	"sort_name" text collate "C" NOT NULL,
	CONSTRAINT "site_words_site_id_word_pk" PRIMARY KEY("site_id","word")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"best_months" integer[] DEFAULT '{}' NOT NULL,
	"photo_id" uuid,
	"photo_credit" text DEFAULT '' NOT NULL,
	"checked_on" date,
	"sources" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"tide" jsonb,
	"status" text DEFAULT 'published' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"sort_name" text collate "C" DEFAULT '' NOT NULL,
	"words" text collate "C" DEFAULT '' NOT NULL,
	"starter_key" text,
	"destination_id" uuid NOT NULL,
	"area" text DEFAULT '' NOT NULL,
	"min_depth_m" double precision NOT NULL,
	"max_depth_m" double precision NOT NULL,
	"usual_depth_m" double precision,
	"seabed_depth_m" double precision,
	"depth_note" text DEFAULT '' NOT NULL,
	"difficulty" text NOT NULL,
	"kind" text,
	"entry" text,
	"description" text DEFAULT '' NOT NULL,
	"typical_conditions" text DEFAULT '' NOT NULL,
	"marine_life" text[] DEFAULT '{}' NOT NULL,
	"animal_keys" text[] DEFAULT '{}' NOT NULL,
	"seasons" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"hazards" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"no_tide" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sites_starter_key" UNIQUE("starter_key"),
	CONSTRAINT "sites_depths" CHECK ("sites"."min_depth_m" <= "sites"."max_depth_m")
);
--> statement-breakpoint
CREATE TABLE "spellings" (
	"variant" text collate "C" NOT NULL,
	"word" text collate "C" NOT NULL,
	CONSTRAINT "spellings_variant_word_pk" PRIMARY KEY("variant","word")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_digest" text NOT NULL,
	"result_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"facts" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "deleted_dive_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "deleted_dive_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "dive_logs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"site_id" uuid,
	"site_name" text,
	"site_text" text,
	"entry_time" text DEFAULT '' NOT NULL,
	"bottom_min" integer NOT NULL,
	"max_depth_m" double precision NOT NULL,
	"water_temp_c" double precision,
	"visibility_m" double precision,
	"current" text,
	"conditions_note" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	CONSTRAINT "dive_logs_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "logbooks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"entries" integer DEFAULT 0 NOT NULL,
	"checksum" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"destination_id" uuid NOT NULL,
	"site_id" uuid,
	"other_site_ids" uuid[] DEFAULT '{}' NOT NULL,
	"photo_id" uuid,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"price_per_diver" bigint NOT NULL,
	"currency" text NOT NULL,
	"required_cert_level" text DEFAULT 'none' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"included" text DEFAULT '' NOT NULL,
	"included_gear" text[] DEFAULT '{}' NOT NULL,
	"dives" integer,
	"planned_depth_m" double precision,
	"min_age" integer,
	"meeting_point" text DEFAULT '' NOT NULL,
	"meet_before_min" integer DEFAULT 0 NOT NULL,
	"cutoff_min" integer DEFAULT 0 NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	CONSTRAINT "packages_price" CHECK ("packages"."price_per_diver" >= 0)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"package_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"schedule_id" uuid,
	"swapped_site_id" uuid,
	"day" date NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"meetings" jsonb,
	"capacity" integer NOT NULL,
	"seats_taken" integer DEFAULT 0 NOT NULL,
	"cancelled_at" timestamp with time zone,
	"removed" boolean DEFAULT false NOT NULL,
	"news" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "sessions_seats" CHECK ("sessions"."seats_taken" between 0 and "sessions"."capacity"),
	CONSTRAINT "sessions_span" CHECK ("sessions"."start_at" < "sessions"."end_at")
);
--> statement-breakpoint
CREATE TABLE "allocations" (
	"target_id" uuid PRIMARY KEY NOT NULL,
	"target_kind" text NOT NULL,
	"payment_id" uuid NOT NULL,
	"remaining" bigint NOT NULL,
	CONSTRAINT "allocations_remaining" CHECK ("allocations"."remaining" >= 0)
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"position" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "ledger_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"operator_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"target_kind" text NOT NULL,
	"kind" text NOT NULL,
	"method" text NOT NULL,
	"test" boolean NOT NULL,
	"amount" bigint NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"operator_id" uuid NOT NULL,
	"method" text NOT NULL,
	"state" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"test" boolean NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"target_kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone,
	CONSTRAINT "refunds_amount" CHECK ("refunds"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "test_charges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"amount" bigint NOT NULL,
	"approved" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "test_refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"charge_id" uuid NOT NULL,
	"amount" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid,
	"thumb" "bytea" NOT NULL,
	"full" "bytea" NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"agency" text NOT NULL,
	"level" text NOT NULL,
	"number" text NOT NULL,
	"issued_on" date NOT NULL,
	"files" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "medical_reads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"reader_id" uuid,
	"read_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "medical_records" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"size" integer NOT NULL,
	"sealed" "bytea" NOT NULL,
	"attached" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "retired_tokens" ADD CONSTRAINT "retired_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companions" ADD CONSTRAINT "companions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diver_details" ADD CONSTRAINT "diver_details_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist" ADD CONSTRAINT "waitlist_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist" ADD CONSTRAINT "waitlist_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operators" ADD CONSTRAINT "operators_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "condition_reports" ADD CONSTRAINT "condition_reports_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "condition_reports" ADD CONSTRAINT "condition_reports_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "condition_reports" ADD CONSTRAINT "condition_reports_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "condition_reports" ADD CONSTRAINT "condition_reports_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stations" ADD CONSTRAINT "stations_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stations" ADD CONSTRAINT "stations_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_claims" ADD CONSTRAINT "gear_claims_item_id_gear_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."gear_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_extensions" ADD CONSTRAINT "gear_extensions_order_id_gear_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."gear_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_items" ADD CONSTRAINT "gear_items_product_id_gear_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."gear_products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_order_lines" ADD CONSTRAINT "gear_order_lines_order_id_gear_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."gear_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_order_lines" ADD CONSTRAINT "gear_order_lines_gear_item_id_gear_items_id_fk" FOREIGN KEY ("gear_item_id") REFERENCES "public"."gear_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_orders" ADD CONSTRAINT "gear_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_orders" ADD CONSTRAINT "gear_orders_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_orders" ADD CONSTRAINT "gear_orders_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_orders" ADD CONSTRAINT "gear_orders_delivery_site_id_sites_id_fk" FOREIGN KEY ("delivery_site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_products" ADD CONSTRAINT "gear_products_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_products" ADD CONSTRAINT "gear_products_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_shops" ADD CONSTRAINT "gear_shops_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_feedback" ADD CONSTRAINT "guide_feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_feedback" ADD CONSTRAINT "guide_feedback_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_feedback" ADD CONSTRAINT "guide_feedback_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_feedback" ADD CONSTRAINT "guide_feedback_report_id_site_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."site_reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_authors" ADD CONSTRAINT "hidden_authors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_authors" ADD CONSTRAINT "hidden_authors_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_reports" ADD CONSTRAINT "site_reports_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_reports" ADD CONSTRAINT "site_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishes" ADD CONSTRAINT "wishes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "destinations" ADD CONSTRAINT "destinations_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_animals" ADD CONSTRAINT "site_animals_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_words" ADD CONSTRAINT "site_words_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_dive_logs" ADD CONSTRAINT "deleted_dive_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dive_logs" ADD CONSTRAINT "dive_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logbooks" ADD CONSTRAINT "logbooks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_destination_id_destinations_id_fk" FOREIGN KEY ("destination_id") REFERENCES "public"."destinations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_swapped_site_id_sites_id_fk" FOREIGN KEY ("swapped_site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_reads" ADD CONSTRAINT "medical_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_reads" ADD CONSTRAINT "medical_reads_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_reads" ADD CONSTRAINT "medical_reads_reader_id_users_id_fk" FOREIGN KEY ("reader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_records" ADD CONSTRAINT "medical_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_files" ADD CONSTRAINT "wallet_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "retired_tokens_user_id_index" ON "retired_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_user_id_index" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_operator_id_index" ON "users" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "users_editors" ON "users" USING btree ("id") WHERE "users"."role" = 'editor';--> statement-breakpoint
CREATE INDEX "users_leaving" ON "users" USING btree ("deletion_requested_at","id") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_key" ON "bookings" USING btree ("user_id","idempotency_key") WHERE "bookings"."idempotency_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_hold_slot" ON "bookings" USING btree ("user_id","hold_slot") WHERE status = 'pending_payment' and hold_slot is not null;--> statement-breakpoint
CREATE INDEX "bookings_holds" ON "bookings" USING btree ("session_id","hold_expires_at") WHERE status = 'pending_payment' and hold_expires_at is not null;--> statement-breakpoint
CREATE INDEX "bookings_session_id_index" ON "bookings" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "bookings_user_id_end_at_start_at_index" ON "bookings" USING btree ("user_id","end_at","start_at");--> statement-breakpoint
CREATE INDEX "bookings_queue" ON "bookings" USING btree ("operator_id","status","start_at","id","end_at");--> statement-breakpoint
CREATE INDEX "companions_user_id_index" ON "companions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "waitlist_user_id_index" ON "waitlist" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invitations_operator_id_index" ON "invitations" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "invitations_invited_by_index" ON "invitations" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "operators_destination_id_name_id_index" ON "operators" USING btree ("destination_id","name","id");--> statement-breakpoint
CREATE INDEX "operators_status_name_id_index" ON "operators" USING btree ("status","name","id");--> statement-breakpoint
CREATE INDEX "condition_reports_site_id_index" ON "condition_reports" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "condition_reports_station_id_index" ON "condition_reports" USING btree ("station_id");--> statement-breakpoint
CREATE INDEX "condition_reports_operator_id_index" ON "condition_reports" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "condition_reports_hour_index" ON "condition_reports" USING btree ("hour");--> statement-breakpoint
CREATE INDEX "stations_destination_id_index" ON "stations" USING btree ("destination_id");--> statement-breakpoint
CREATE INDEX "stations_operator_id_index" ON "stations" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "gear_claims_item_id_horizon_index" ON "gear_claims" USING btree ("item_id","horizon");--> statement-breakpoint
CREATE INDEX "gear_claims_holder_id_index" ON "gear_claims" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "gear_claims_out" ON "gear_claims" USING btree ("end_date") WHERE "gear_claims"."out";--> statement-breakpoint
CREATE INDEX "gear_claims_held" ON "gear_claims" USING btree ("item_id","held_until") WHERE "gear_claims"."held_until" is not null;--> statement-breakpoint
CREATE INDEX "gear_extensions_order_id_index" ON "gear_extensions" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "gear_items_product_id_id_index" ON "gear_items" USING btree ("product_id","id");--> statement-breakpoint
CREATE INDEX "gear_order_lines_order_id_index" ON "gear_order_lines" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "gear_orders_user_id_day_position_index" ON "gear_orders" USING btree ("user_id","day","position");--> statement-breakpoint
CREATE INDEX "gear_orders_operator_id_status_day_position_index" ON "gear_orders" USING btree ("operator_id","status","day","position");--> statement-breakpoint
CREATE INDEX "gear_orders_operator_id_day_position_index" ON "gear_orders" USING btree ("operator_id","day","position");--> statement-breakpoint
CREATE INDEX "gear_orders_booking" ON "gear_orders" USING btree ("booking_id") WHERE "gear_orders"."booking_id" is not null;--> statement-breakpoint
CREATE INDEX "gear_orders_site" ON "gear_orders" USING btree ("delivery_site_id") WHERE "gear_orders"."delivery_site_id" is not null;--> statement-breakpoint
CREATE INDEX "gear_orders_held" ON "gear_orders" USING btree ("user_id","hold_expires_at") WHERE "gear_orders"."hold_expires_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "gear_products_name" ON "gear_products" USING btree ("operator_id","sort_key");--> statement-breakpoint
CREATE INDEX "gear_products_sort_key_id_index" ON "gear_products" USING btree ("sort_key","id");--> statement-breakpoint
CREATE INDEX "gear_products_category_sort_key_id_index" ON "gear_products" USING btree ("category","sort_key","id");--> statement-breakpoint
CREATE INDEX "gear_products_photo_id_index" ON "gear_products" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "gear_products_search" ON "gear_products" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "guide_feedback_user_id_index" ON "guide_feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "guide_feedback_position_index" ON "guide_feedback" USING btree ("position") WHERE "guide_feedback"."accepted" is null;--> statement-breakpoint
CREATE INDEX "hidden_authors_author_id_index" ON "hidden_authors" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "site_reports_site_id_date_id_index" ON "site_reports" USING btree ("site_id","date","id");--> statement-breakpoint
CREATE INDEX "site_reports_animal_keys_index" ON "site_reports" USING gin ("animal_keys");--> statement-breakpoint
CREATE INDEX "site_reports_date_index" ON "site_reports" USING btree ("date");--> statement-breakpoint
CREATE INDEX "destinations_sort_name_id_index" ON "destinations" USING btree ("sort_name","id");--> statement-breakpoint
CREATE INDEX "destinations_photo_id_index" ON "destinations" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "site_animals_animal_key_sort_name_site_id_index" ON "site_animals" USING btree ("animal_key","sort_name","site_id");--> statement-breakpoint
CREATE INDEX "site_words_tier_word_sort_name_site_id_index" ON "site_words" USING btree ("tier","word","sort_name","site_id");--> statement-breakpoint
CREATE INDEX "sites_sort_name_id_index" ON "sites" USING btree ("sort_name","id");--> statement-breakpoint
CREATE INDEX "sites_destination_id_sort_name_id_index" ON "sites" USING btree ("destination_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "sites_destination_id_area_sort_name_id_index" ON "sites" USING btree ("destination_id","area","sort_name","id");--> statement-breakpoint
CREATE INDEX "sites_kind_sort_name_id_index" ON "sites" USING btree ("kind","sort_name","id");--> statement-breakpoint
CREATE INDEX "sites_entry_sort_name_id_index" ON "sites" USING btree ("entry","sort_name","id");--> statement-breakpoint
CREATE INDEX "sites_photo_id_index" ON "sites" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "sites_unpublished" ON "sites" USING btree ("status","sort_name","id") WHERE "sites"."status" <> 'published';--> statement-breakpoint
CREATE INDEX "sites_position" ON "sites" USING gist (point("lon", "lat"));--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "messages_user_id_position_index" ON "messages" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("user_id") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "messages_subject_id_index" ON "messages" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "deleted_dive_logs_user_id_revision_index" ON "deleted_dive_logs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "dive_logs_user_id_revision_index" ON "dive_logs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "dive_logs_user_id_date_entry_time_id_index" ON "dive_logs" USING btree ("user_id","date","entry_time","id");--> statement-breakpoint
CREATE INDEX "dive_logs_visibility" ON "dive_logs" USING btree ("site_id","date","visibility_m") WHERE "dive_logs"."visibility_m" is not null;--> statement-breakpoint
CREATE INDEX "packages_operator_id_title_id_index" ON "packages" USING btree ("operator_id","title","id");--> statement-breakpoint
CREATE INDEX "packages_destination_id_index" ON "packages" USING btree ("destination_id");--> statement-breakpoint
CREATE INDEX "packages_site_id_index" ON "packages" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "packages_photo_id_index" ON "packages" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "packages_currency_price_per_diver_id_index" ON "packages" USING btree ("currency","price_per_diver","id");--> statement-breakpoint
CREATE INDEX "packages_other_site_ids_index" ON "packages" USING gin ("other_site_ids");--> statement-breakpoint
CREATE INDEX "packages_search_text_index" ON "packages" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "sessions_package_id_start_at_id_index" ON "sessions" USING btree ("package_id","start_at","id");--> statement-breakpoint
CREATE INDEX "sessions_in_time_order" ON "sessions" USING btree ("start_at","package_id","day") WHERE "sessions"."cancelled_at" is null;--> statement-breakpoint
CREATE INDEX "sessions_operator_id_day_start_at_id_index" ON "sessions" USING btree ("operator_id","day","start_at","id");--> statement-breakpoint
CREATE INDEX "sessions_swapped_site_id_index" ON "sessions" USING btree ("swapped_site_id") WHERE "sessions"."swapped_site_id" is not null;--> statement-breakpoint
CREATE INDEX "allocations_payment_id_index" ON "allocations" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "ledger_in_order" ON "ledger" USING btree ("operator_id","at","position","kind","method","test","amount");--> statement-breakpoint
CREATE INDEX "ledger_target_id_index" ON "ledger" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "ledger_payment_id_index" ON "ledger" USING btree ("payment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_key" ON "payments" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "payments_open" ON "payments" USING btree ("created_at") WHERE "payments"."state" = 'open';--> statement-breakpoint
CREATE INDEX "refunds_target_id_index" ON "refunds" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "refunds_payment_id_index" ON "refunds" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "refunds_due" ON "refunds" USING btree ("retry_at") WHERE "refunds"."retry_at" is not null;--> statement-breakpoint
CREATE INDEX "test_refunds_charge_id_index" ON "test_refunds" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "photos_operator_id_index" ON "photos" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "certifications_user_id_index" ON "certifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "medical_reads_user_id_index" ON "medical_reads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "medical_reads_reader_id_index" ON "medical_reads" USING btree ("reader_id");--> statement-breakpoint
CREATE INDEX "wallet_files_user_id_index" ON "wallet_files" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "wallet_files_loose" ON "wallet_files" USING btree ("created_at") WHERE not "wallet_files"."attached";--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'The ledger is append-only';
END $$;--> statement-breakpoint
CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE ON "ledger" FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
