CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"shown_name" text GENERATED ALWAYS AS (coalesce(nullif(display_name, ''), email)) STORED NOT NULL,
	"is_super_admin" boolean DEFAULT false NOT NULL,
	"last_project_id" uuid,
	"has_signed_in" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"payload" jsonb NOT NULL,
	"lane" text NOT NULL,
	"line" text,
	"run_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"leased_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "catalog_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"search_text" text NOT NULL,
	"price" numeric(12, 2) NOT NULL,
	"currency" text NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"photo_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"catalog_item_id" uuid NOT NULL,
	"name" text NOT NULL,
	"unit_price" numeric(12, 2) NOT NULL,
	"qty" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"conversation_id" uuid,
	"channel_id" uuid,
	"number" integer NOT NULL,
	"customer_name" text NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"total" numeric(22, 2) NOT NULL,
	"currency" text NOT NULL,
	"cancel_reason" text,
	"alert_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_once" UNIQUE("project_id","external_id"),
	CONSTRAINT "orders_number" UNIQUE("project_id","number")
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"contact_note" text DEFAULT '' NOT NULL,
	"search_text" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	"customer_handle" text NOT NULL,
	"customer_name" text NOT NULL,
	"status" text DEFAULT 'ai' NOT NULL,
	"assignee_id" uuid,
	"version" integer DEFAULT 0 NOT NULL,
	"news_version" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"last_message_preview" text DEFAULT '' NOT NULL,
	"last_message_sender" text DEFAULT 'customer' NOT NULL,
	"last_message_operator_id" uuid,
	"last_attachment_kind" text,
	"last_customer_message_at" timestamp (3) with time zone,
	"handoff_reason" text,
	"handoff_match" text,
	"handoff_at" timestamp (3) with time zone,
	"handoff_alert_id" uuid,
	"holding_line_id" text,
	"unseen_since" timestamp (3) with time zone,
	CONSTRAINT "conversations_customer" UNIQUE("customer_handle","channel_id")
);
--> statement-breakpoint
CREATE TABLE "customer_names" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender" text NOT NULL,
	"operator_id" uuid,
	"sender_key" text NOT NULL,
	"text" text NOT NULL,
	"search_text" text NOT NULL,
	"attachment" jsonb,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"position" integer NOT NULL,
	"delivery_state" text NOT NULL,
	"failure_reason" text,
	"refusals" integer DEFAULT 0 NOT NULL,
	"channel_message_id" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "messages_once" UNIQUE("conversation_id","sender","sender_key")
);
--> statement-breakpoint
CREATE TABLE "device_prefs" (
	"device_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"handoffs" boolean NOT NULL,
	"orders" boolean NOT NULL,
	"alerts" boolean NOT NULL,
	CONSTRAINT "device_prefs_device_id_project_id_pk" PRIMARY KEY("device_id","project_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"install_id" text NOT NULL,
	"session_id" uuid,
	"platform" text NOT NULL,
	"push_token" text,
	"sounded_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_install" UNIQUE("user_id","install_id")
);
--> statement-breakpoint
CREATE TABLE "ladders" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"alert_id" uuid NOT NULL,
	"rang_at" timestamp (3) with time zone,
	"reminders" integer NOT NULL,
	"confirm_by" timestamp (3) with time zone,
	"members_mailed" boolean NOT NULL,
	"review_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"receipt_id" uuid PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"tag" text NOT NULL,
	"content" jsonb NOT NULL,
	"sound" boolean NOT NULL,
	"alert_id" uuid,
	"relevant" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "waiting_mails" (
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"requested" integer DEFAULT 1 NOT NULL,
	"covered" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "waiting_mails_project_id_user_id_pk" PRIMARY KEY("project_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "web_push_keys" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"public_key" text NOT NULL,
	"private_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"target_name" text NOT NULL,
	"detail" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"type" text NOT NULL,
	"severity" text NOT NULL,
	"title" text NOT NULL,
	"detail" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"acknowledged_by" uuid,
	"acknowledged_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "count_slots" (
	"project_id" uuid NOT NULL,
	"slot" integer NOT NULL,
	"open_chats" integer NOT NULL,
	"open_handoffs" integer NOT NULL,
	"open_orders" integer NOT NULL,
	"unacknowledged_alerts" integer NOT NULL,
	"changes" bigint NOT NULL,
	CONSTRAINT "count_slots_project_id_slot_pk" PRIMARY KEY("project_id","slot")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"project_id" uuid PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "api_keys_key" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"label" text NOT NULL,
	"connected" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journeys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	"trigger" text NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "journeys_key" UNIQUE("project_id","key")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_project_id_user_id_pk" PRIMARY KEY("project_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"business_hours" jsonb,
	"handoff_keywords" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"remind_after_seconds" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "webhooks" (
	"project_id" uuid PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"secret" text NOT NULL,
	"last_delivery" jsonb
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_items" ADD CONSTRAINT "catalog_items_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_items" ADD CONSTRAINT "catalog_items_photo_id_uploads_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partners" ADD CONSTRAINT "partners_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_names" ADD CONSTRAINT "customer_names_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_prefs" ADD CONSTRAINT "device_prefs_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_prefs" ADD CONSTRAINT "device_prefs_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ladders" ADD CONSTRAINT "ladders_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_mails" ADD CONSTRAINT "waiting_mails_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_mails" ADD CONSTRAINT "waiting_mails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_acknowledged_by_users_id_fk" FOREIGN KEY ("acknowledged_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_slots" ADD CONSTRAINT "count_slots_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journeys" ADD CONSTRAINT "journeys_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhooks" ADD CONSTRAINT "webhooks_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "outbox_due" ON "outbox" USING btree ("lane","run_at","id");--> statement-breakpoint
CREATE INDEX "outbox_lines" ON "outbox" USING btree ("line","id") WHERE line is not null;--> statement-breakpoint
CREATE INDEX "catalog_items_all" ON "catalog_items" USING btree ("project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "catalog_items_by_photo" ON "catalog_items" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "order_items_by_order" ON "order_items" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "order_items_by_item" ON "order_items" USING btree ("catalog_item_id");--> statement-breakpoint
CREATE INDEX "orders_all" ON "orders" USING btree ("project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("project_id","created_at","id") WHERE status in ('new', 'confirmed', 'fulfilled');--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("project_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_conversation" ON "orders" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "partners_all" ON "partners" USING btree ("project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "inbox_all" ON "conversations" USING btree ("project_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "inbox_open" ON "conversations" USING btree ("project_id","last_message_at","id") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "inbox_closed" ON "conversations" USING btree ("project_id","last_message_at","id") WHERE status = 'closed';--> statement-breakpoint
CREATE INDEX "inbox_mine" ON "conversations" USING btree ("assignee_id","project_id","last_message_at","id") WHERE status = 'human';--> statement-breakpoint
CREATE INDEX "inbox_handoff" ON "conversations" USING btree ("project_id","handoff_at","id") WHERE status = 'handoff';--> statement-breakpoint
CREATE INDEX "channel_all" ON "conversations" USING btree ("channel_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "channel_open" ON "conversations" USING btree ("channel_id","last_message_at","id") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "channel_closed" ON "conversations" USING btree ("channel_id","last_message_at","id") WHERE status = 'closed';--> statement-breakpoint
CREATE INDEX "channel_mine" ON "conversations" USING btree ("assignee_id","channel_id","last_message_at","id") WHERE status = 'human';--> statement-breakpoint
CREATE INDEX "channel_handoff" ON "conversations" USING btree ("channel_id","handoff_at","id") WHERE status = 'handoff';--> statement-breakpoint
CREATE INDEX "customer_names_search" ON "customer_names" USING gin (search_grams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "messages_thread" ON "messages" USING btree ("conversation_id","sent_at","position");--> statement-breakpoint
CREATE INDEX "messages_by_channel_id" ON "messages" USING btree ("channel_message_id") WHERE channel_message_id is not null;--> statement-breakpoint
CREATE INDEX "messages_search" ON "messages" USING gin (search_grams(search_text)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "devices_by_session" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "pushes_by_device" ON "pushes" USING btree ("device_id","relevant","confirmed_at");--> statement-breakpoint
CREATE INDEX "pushes_by_tag" ON "pushes" USING btree ("tag") WHERE relevant;--> statement-breakpoint
CREATE INDEX "pushes_by_alert" ON "pushes" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "activity_all" ON "activity" USING btree ("project_id","at","id");--> statement-breakpoint
CREATE INDEX "activity_by_kind" ON "activity" USING btree ("project_id","target_type","at","id");--> statement-breakpoint
CREATE INDEX "activity_by_actor" ON "activity" USING btree ("project_id","actor_id","at","id") WHERE actor_id is not null;--> statement-breakpoint
CREATE INDEX "activity_by_target" ON "activity" USING btree ("target_id","at","id");--> statement-breakpoint
CREATE INDEX "alerts_all" ON "alerts" USING btree ("project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alerts_unacknowledged" ON "alerts" USING btree ("project_id","created_at","id") WHERE acknowledged_by is null;--> statement-breakpoint
CREATE INDEX "channels_by_project" ON "channels" USING btree ("project_id");