DROP INDEX "account_settings_synced_index";--> statement-breakpoint
DROP INDEX "flag_events_synced_index";--> statement-breakpoint
DROP INDEX "flag_events_gear_index";--> statement-breakpoint
DROP INDEX "gear_items_synced_index";--> statement-breakpoint
DROP INDEX "kit_items_synced_index";--> statement-breakpoint
DROP INDEX "kit_items_kit_index";--> statement-breakpoint
DROP INDEX "kit_items_gear_index";--> statement-breakpoint
DROP INDEX "kits_synced_index";--> statement-breakpoint
DROP INDEX "shoot_items_synced_index";--> statement-breakpoint
DROP INDEX "shoot_items_shoot_index";--> statement-breakpoint
DROP INDEX "shoots_synced_index";--> statement-breakpoint
DROP INDEX "tombstones_synced_index";--> statement-breakpoint
CREATE INDEX "account_settings_synced_index" ON "account_settings" USING btree ("owner_id","synced_at") WHERE "account_settings"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "flag_events_synced_index" ON "flag_events" USING btree ("owner_id","synced_at") WHERE "flag_events"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "flag_events_gear_index" ON "flag_events" USING btree ("owner_id","gear_id") WHERE "flag_events"."gear_id" is not null;--> statement-breakpoint
CREATE INDEX "gear_items_synced_index" ON "gear_items" USING btree ("owner_id","synced_at") WHERE "gear_items"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "kit_items_synced_index" ON "kit_items" USING btree ("owner_id","synced_at") WHERE "kit_items"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "kit_items_kit_index" ON "kit_items" USING btree ("owner_id","kit_id") WHERE "kit_items"."kit_id" is not null;--> statement-breakpoint
CREATE INDEX "kit_items_gear_index" ON "kit_items" USING btree ("owner_id","gear_id") WHERE "kit_items"."gear_id" is not null;--> statement-breakpoint
CREATE INDEX "kits_synced_index" ON "kits" USING btree ("owner_id","synced_at") WHERE "kits"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "shoot_items_synced_index" ON "shoot_items" USING btree ("owner_id","synced_at") WHERE "shoot_items"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "shoot_items_shoot_index" ON "shoot_items" USING btree ("owner_id","shoot_id") WHERE "shoot_items"."shoot_id" is not null;--> statement-breakpoint
CREATE INDEX "shoots_synced_index" ON "shoots" USING btree ("owner_id","synced_at") WHERE "shoots"."synced_at" is not null;--> statement-breakpoint
CREATE INDEX "tombstones_synced_index" ON "tombstones" USING btree ("owner_id","synced_at") WHERE "tombstones"."synced_at" is not null;