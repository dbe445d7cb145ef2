CREATE TYPE "public"."entity_name" AS ENUM('accountSettings', 'gearItem', 'kit', 'kitItem', 'shoot', 'shootItem', 'flagEvent');--> statement-breakpoint
CREATE TYPE "public"."flag_kind" AS ENUM('missing', 'damaged');--> statement-breakpoint
CREATE TYPE "public"."gear_category" AS ENUM('camera', 'lens', 'audio', 'lighting', 'drone', 'power', 'media', 'support', 'other');--> statement-breakpoint
CREATE TYPE "public"."shoot_state" AS ENUM('planned', 'packing', 'on_site', 'wrapping', 'done');--> statement-breakpoint
CREATE TYPE "public"."verify_result" AS ENUM('none', 'match', 'mismatch_override');--> statement-breakpoint
CREATE TYPE "public"."wrap_result" AS ENUM('pending', 'returned', 'missing', 'damaged');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"clean_run_count" integer DEFAULT 0 NOT NULL,
	"last_synced_at" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "calendar_links" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_refresh_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_settings" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"synced_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"first_created_at" bigint NOT NULL,
	"last_created_at" bigint NOT NULL,
	"last_deleted_at" bigint,
	"field_updated_at" jsonb NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "account_settings_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_writes_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "flag_events" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"synced_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"first_created_at" bigint NOT NULL,
	"last_created_at" bigint NOT NULL,
	"last_deleted_at" bigint,
	"field_updated_at" jsonb NOT NULL,
	"gear_id" uuid NOT NULL,
	"shoot_id" uuid,
	"shoot_title_snapshot" text,
	"kind" "flag_kind" NOT NULL,
	"note" text,
	"count" smallint NOT NULL,
	"total_count" smallint NOT NULL,
	"flagged_at" timestamp (3) with time zone NOT NULL,
	"cleared" boolean NOT NULL,
	CONSTRAINT "flag_events_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "gear_items" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"synced_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"first_created_at" bigint NOT NULL,
	"last_created_at" bigint NOT NULL,
	"last_deleted_at" bigint,
	"field_updated_at" jsonb NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"model" text,
	"serial" text,
	"category" "gear_category" NOT NULL,
	"high_value" boolean NOT NULL,
	"value" numeric(12, 3),
	"purchase_date" date,
	CONSTRAINT "gear_items_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "gear_items_name_check" CHECK ("gear_items"."name" <> '')
);
--> statement-breakpoint
CREATE TABLE "kit_items" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"synced_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"first_created_at" bigint NOT NULL,
	"last_created_at" bigint NOT NULL,
	"last_deleted_at" bigint,
	"field_updated_at" jsonb NOT NULL,
	"kit_id" uuid NOT NULL,
	"gear_id" uuid NOT NULL,
	"quantity" smallint NOT NULL,
	"required" boolean NOT NULL,
	CONSTRAINT "kit_items_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "kit_items_quantity_check" CHECK ("kit_items"."quantity" > 0)
);
--> statement-breakpoint
CREATE TABLE "kits" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"synced_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"first_created_at" bigint NOT NULL,
	"last_created_at" bigint NOT NULL,
	"last_deleted_at" bigint,
	"field_updated_at" jsonb NOT NULL,
	"name" text NOT NULL,
	"client_name" text,
	"essentials_hint_dismissed" boolean NOT NULL,
	CONSTRAINT "kits_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "kits_name_check" CHECK ("kits"."name" <> '')
);
--> statement-breakpoint
CREATE TABLE "shoot_items" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"synced_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"first_created_at" bigint NOT NULL,
	"last_created_at" bigint NOT NULL,
	"last_deleted_at" bigint,
	"field_updated_at" jsonb NOT NULL,
	"shoot_id" uuid NOT NULL,
	"gear_id" uuid NOT NULL,
	"name_snapshot" text NOT NULL,
	"category_snapshot" "gear_category" NOT NULL,
	"quantity" smallint NOT NULL,
	"required" boolean NOT NULL,
	"high_value" boolean NOT NULL,
	"packed" boolean NOT NULL,
	"packed_count" smallint NOT NULL,
	"verified_photo_path" text,
	"verify_result" "verify_result" NOT NULL,
	"override_reason" text,
	"wrap_result" "wrap_result" NOT NULL,
	"wrap_note" text,
	"flagged_count" smallint NOT NULL,
	CONSTRAINT "shoot_items_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "shoot_items_quantity_check" CHECK ("shoot_items"."quantity" > 0),
	CONSTRAINT "shoot_items_packed_check" CHECK ("shoot_items"."packed" = ("shoot_items"."packed_count" >= "shoot_items"."quantity"))
);
--> statement-breakpoint
CREATE TABLE "shoots" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"synced_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"first_created_at" bigint NOT NULL,
	"last_created_at" bigint NOT NULL,
	"last_deleted_at" bigint,
	"field_updated_at" jsonb NOT NULL,
	"title" text NOT NULL,
	"client_name" text,
	"start_time" timestamp (3) with time zone NOT NULL,
	"end_time" timestamp (3) with time zone NOT NULL,
	"address" text,
	"encrypted_lockbox_code" text,
	"notes" text NOT NULL,
	"kit_ids" uuid[] NOT NULL,
	"calendar_event_id" text,
	"calendar_event_snapshot" jsonb,
	"state" "shoot_state" NOT NULL,
	"left_with_missing" uuid[] NOT NULL,
	"is_clean_run" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shoots_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "shoots_time_check" CHECK ("shoots"."end_time" > "shoots"."start_time")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid NOT NULL,
	"entity" "entity_name" NOT NULL,
	"id" uuid NOT NULL,
	"synced_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "tombstones_owner_id_id_entity_pk" PRIMARY KEY("owner_id","id","entity")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_links" ADD CONSTRAINT "calendar_links_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_settings" ADD CONSTRAINT "account_settings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flag_events" ADD CONSTRAINT "flag_events_gear_fk" FOREIGN KEY ("owner_id","gear_id") REFERENCES "public"."gear_items"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_items" ADD CONSTRAINT "gear_items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kit_items" ADD CONSTRAINT "kit_items_kit_fk" FOREIGN KEY ("owner_id","kit_id") REFERENCES "public"."kits"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kit_items" ADD CONSTRAINT "kit_items_gear_fk" FOREIGN KEY ("owner_id","gear_id") REFERENCES "public"."gear_items"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shoot_items" ADD CONSTRAINT "shoot_items_shoot_fk" FOREIGN KEY ("owner_id","shoot_id") REFERENCES "public"."shoots"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shoots" ADD CONSTRAINT "shoots_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_owner_index" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "account_settings_synced_index" ON "account_settings" USING btree ("owner_id","synced_at");--> statement-breakpoint
CREATE INDEX "flag_events_synced_index" ON "flag_events" USING btree ("owner_id","synced_at");--> statement-breakpoint
CREATE INDEX "flag_events_gear_index" ON "flag_events" USING btree ("owner_id","gear_id");--> statement-breakpoint
CREATE INDEX "gear_items_synced_index" ON "gear_items" USING btree ("owner_id","synced_at");--> statement-breakpoint
CREATE INDEX "kit_items_synced_index" ON "kit_items" USING btree ("owner_id","synced_at");--> statement-breakpoint
CREATE INDEX "kit_items_kit_index" ON "kit_items" USING btree ("owner_id","kit_id");--> statement-breakpoint
CREATE INDEX "kit_items_gear_index" ON "kit_items" USING btree ("owner_id","gear_id");--> statement-breakpoint
CREATE INDEX "kits_synced_index" ON "kits" USING btree ("owner_id","synced_at");--> statement-breakpoint
CREATE INDEX "shoot_items_synced_index" ON "shoot_items" USING btree ("owner_id","synced_at");--> statement-breakpoint
CREATE INDEX "shoot_items_shoot_index" ON "shoot_items" USING btree ("owner_id","shoot_id");--> statement-breakpoint
CREATE INDEX "shoot_items_photo_index" ON "shoot_items" USING btree ("owner_id","verified_photo_path") WHERE "shoot_items"."verified_photo_path" is not null;--> statement-breakpoint
CREATE INDEX "shoots_synced_index" ON "shoots" USING btree ("owner_id","synced_at");--> statement-breakpoint
CREATE INDEX "tombstones_synced_index" ON "tombstones" USING btree ("owner_id","synced_at");