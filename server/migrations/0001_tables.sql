CREATE TABLE "access_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"ip_address" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"user_id" uuid,
	"recipient" text NOT NULL,
	"failure_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"is_phone_verified" boolean DEFAULT false NOT NULL,
	"is_phone_change_unconfirmed" boolean DEFAULT false NOT NULL,
	"email" text,
	"is_email_verified" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"is_operator" boolean DEFAULT false NOT NULL,
	"city_id" text,
	"language" text DEFAULT 'pt-BR' NOT NULL,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deletion_requested_at" timestamp (3) with time zone,
	"erasure_due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_language" CHECK ("users"."language" in ('pt-BR', 'en'))
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"label" text NOT NULL,
	"street" text NOT NULL,
	"number" text NOT NULL,
	"complement" text,
	"district" text NOT NULL,
	"city_id" text NOT NULL,
	"postal_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"reference" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "addresses_coordinates" CHECK (abs("addresses"."lat") <= 90 and abs("addresses"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "former_members" (
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "former_members_business_id_user_id_pk" PRIMARY KEY("business_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "sweep_clocks" (
	"worker_name" text PRIMARY KEY NOT NULL,
	"clock_offset" interval NOT NULL
);
--> statement-breakpoint
CREATE TABLE "business_members" (
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "business_members_business_id_user_id_pk" PRIMARY KEY("business_id","user_id"),
	CONSTRAINT "business_members_role" CHECK ("business_members"."role" in ('owner', 'staff'))
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"phone" text NOT NULL,
	"logo_photo_id" uuid,
	"cover_photo_id" uuid,
	"address_id" uuid NOT NULL,
	"city_id" text NOT NULL,
	"time_zone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" jsonb NOT NULL,
	"is_open_manual" boolean DEFAULT true NOT NULL,
	"reopen_at" timestamp (3) with time zone,
	"is_auto_paused" boolean DEFAULT false NOT NULL,
	"consecutive_timeout_count" integer DEFAULT 0 NOT NULL,
	"modes" text[] NOT NULL,
	"delivery_fee_cents" integer DEFAULT 0 NOT NULL,
	"delivery_radius_km" double precision DEFAULT 5 NOT NULL,
	"delivery_bands" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"free_delivery_above_cents" integer,
	"min_order_cents" integer DEFAULT 0 NOT NULL,
	"prep_minutes" integer DEFAULT 30 NOT NULL,
	"accepts_scheduled" boolean DEFAULT false NOT NULL,
	"slot_capacity" integer,
	"legal_name" text,
	"tax_id" text,
	"contact_email" text,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"catalog_version" integer DEFAULT 0 NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "businesses_category" CHECK ("businesses"."category" in ('restaurant', 'market', 'pharmacy', 'shop', 'services', 'other')),
	CONSTRAINT "businesses_modes" CHECK (cardinality("businesses"."modes") > 0 and "businesses"."modes" <@ array['pickup', 'delivery']),
	CONSTRAINT "businesses_amounts" CHECK (least("businesses"."delivery_fee_cents", "businesses"."min_order_cents", "businesses"."free_delivery_above_cents") >= 0),
	CONSTRAINT "businesses_rating" CHECK ("businesses"."rating_sum" between "businesses"."rating_count" and 5 * "businesses"."rating_count")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"section_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"search_vector" "tsvector",
	"description" text DEFAULT '' NOT NULL,
	"price_cents" integer NOT NULL,
	"code" text,
	"photo_id" uuid,
	"available" boolean DEFAULT true NOT NULL,
	"stock" integer,
	"position" integer NOT NULL,
	CONSTRAINT "items_price" CHECK ("items"."price_cents" >= 0),
	CONSTRAINT "items_stock" CHECK ("items"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "option_choices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"name" text NOT NULL,
	"extra_cents" integer NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "option_choices_extra" CHECK ("option_choices"."extra_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "option_groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"name" text NOT NULL,
	"min" integer NOT NULL,
	"max" integer NOT NULL,
	"pricing" text DEFAULT 'sum' NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "option_groups_range" CHECK ("option_groups"."min" between 0 and "option_groups"."max" and "option_groups"."max" >= 1),
	CONSTRAINT "option_groups_pricing" CHECK ("option_groups"."pricing" in ('sum', 'average', 'highest'))
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "sections_business" UNIQUE("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "coupons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"code" text NOT NULL,
	"amount_off_cents" integer,
	"percent_off" integer,
	"free_delivery" boolean DEFAULT false NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"min_order_cents" integer DEFAULT 0 NOT NULL,
	"max_uses" integer,
	"max_uses_per_customer" integer,
	"first_order_only" boolean DEFAULT false NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coupons_one_benefit" CHECK (num_nonnulls("coupons"."amount_off_cents", "coupons"."percent_off", nullif("coupons"."free_delivery", false)) = 1),
	CONSTRAINT "coupons_amount" CHECK ("coupons"."amount_off_cents" > 0),
	CONSTRAINT "coupons_percent" CHECK ("coupons"."percent_off" between 1 and 100)
);
--> statement-breakpoint
CREATE TABLE "listing_versions" (
	"city_id" text NOT NULL,
	"business_id" uuid NOT NULL,
	"version" bigserial NOT NULL,
	CONSTRAINT "listing_versions_city_id_business_id_pk" PRIMARY KEY("city_id","business_id")
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text NOT NULL,
	"variants" text[] GENERATED ALWAYS AS (case when word ~ '^[a-z]{3,30}$' then list_deletion_variants(word) end) STORED
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favorites_user_id_business_id_pk" PRIMARY KEY("user_id","business_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"order_id" uuid,
	"from_account" text NOT NULL,
	"to_account" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_from_account" CHECK ("ledger_entries"."from_account" in ('captured', 'in_progress', 'refund_owed', 'refunded', 'reversed', 'commission', 'merchant_owed', 'paid_out', 'list_price', 'discount')),
	CONSTRAINT "ledger_entries_to_account" CHECK ("ledger_entries"."to_account" in ('captured', 'in_progress', 'refund_owed', 'refunded', 'reversed', 'commission', 'merchant_owed', 'paid_out', 'list_price', 'discount')),
	CONSTRAINT "ledger_entries_transfer" CHECK ("ledger_entries"."amount_cents" > 0 and "ledger_entries"."from_account" <> "ledger_entries"."to_account")
);
--> statement-breakpoint
CREATE TABLE "outgoing_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"purpose" text NOT NULL,
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "outgoing_messages_channel" CHECK ("outgoing_messages"."channel" in ('sms', 'mail')),
	CONSTRAINT "outgoing_messages_purpose" CHECK ("outgoing_messages"."purpose" in ('backstop', 'notice', 'reminder'))
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_session" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT generate_uuid_v7() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"order_id" uuid,
	"business_id" uuid,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"backstop_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_kind" CHECK ("notifications"."kind" in ('pending_payment', 'paid', 'accepted', 'preparing', 'ready', 'out_for_delivery', 'delivered', 'picked_up', 'payment_failed', 'rejected', 'cancelled', 'new_order', 'order_cancelled', 'order_timed_out', 'preparation_due', 'order_stuck', 'business_paused', 'item_removed', 'refund', 'general'))
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"device_id" uuid NOT NULL,
	"notification_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_deliveries_device_id_notification_id_pk" PRIMARY KEY("device_id","notification_id")
);
--> statement-breakpoint
CREATE TABLE "operator_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid,
	"system_user_name" text,
	"type" text NOT NULL,
	"reason" text NOT NULL,
	"amount_cents" bigint,
	"order_id" uuid,
	"business_id" uuid,
	"account_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "operator_actions_type" CHECK ("operator_actions"."type" in ('grant_operator', 'revoke_operator', 'cancel_order', 'refund_order', 'retry_refund', 'take_over_refund', 'hand_back_refund', 'settle_refund', 'dismiss_payment_flag', 'answer_problem_report', 'hide_review', 'keep_review', 'suspend_business', 'restore_business', 'suspend_account', 'restore_account', 'create_payout_batch', 'mark_payout_paid', 'cancel_payout'))
);
--> statement-breakpoint
CREATE TABLE "order_adjustments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"line_index" integer NOT NULL,
	"removed_qty" integer NOT NULL,
	"removed_cents" integer NOT NULL,
	"refund_cents" integer NOT NULL,
	"actor_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_adjustments_amounts" CHECK ("order_adjustments"."removed_qty" > 0 and "order_adjustments"."refund_cents" between 0 and "order_adjustments"."removed_cents")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT generate_uuid_v7() NOT NULL,
	"code" text NOT NULL,
	"customer_id" uuid,
	"business_id" uuid NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	"mode" text NOT NULL,
	"address_snapshot" jsonb,
	"delivery_quote" jsonb,
	"lines" jsonb NOT NULL,
	"subtotal_cents" integer NOT NULL,
	"delivery_fee_cents" integer NOT NULL,
	"discount_cents" integer DEFAULT 0 NOT NULL,
	"item_discount_cents" integer DEFAULT 0 NOT NULL,
	"total_cents" integer NOT NULL,
	"coupon_id" uuid,
	"coupon_code" text,
	"coupon_snapshot" jsonb,
	"commission_basis_points" integer NOT NULL,
	"payment_method" text NOT NULL,
	"payment_failure" text,
	"status" text NOT NULL,
	"status_history" jsonb NOT NULL,
	"reject_reason" text,
	"payment_expires_at" timestamp (3) with time zone NOT NULL,
	"accept_expires_at" timestamp (3) with time zone,
	"scheduled_for" timestamp (3) with time zone,
	"prepare_at" timestamp (3) with time zone,
	"slot_capacity" integer,
	"estimated_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_code" UNIQUE("code"),
	CONSTRAINT "orders_mode" CHECK ("orders"."mode" in ('pickup', 'delivery')),
	CONSTRAINT "orders_payment_method" CHECK ("orders"."payment_method" in ('pix', 'card')),
	CONSTRAINT "orders_status" CHECK ("orders"."status" in ('pending_payment', 'paid', 'accepted', 'preparing', 'ready', 'out_for_delivery', 'delivered', 'picked_up', 'payment_failed', 'rejected', 'cancelled')),
	CONSTRAINT "orders_total" CHECK ("orders"."total_cents" > 0 and "orders"."total_cents" = "orders"."subtotal_cents" + "orders"."delivery_fee_cents" - "orders"."discount_cents"),
	CONSTRAINT "orders_discount" CHECK ("orders"."item_discount_cents" between 0 and "orders"."discount_cents"),
	CONSTRAINT "orders_delivery_fee" CHECK ("orders"."delivery_fee_cents" = 0 or ("orders"."delivery_fee_cents" > 0 and "orders"."mode" = 'delivery'))
);
--> statement-breakpoint
CREATE TABLE "stock_reservations" (
	"order_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"reserved_qty" integer NOT NULL,
	"released_qty" integer,
	CONSTRAINT "stock_reservations_order_id_item_id_pk" PRIMARY KEY("order_id","item_id"),
	CONSTRAINT "stock_reservations_quantities" CHECK ("stock_reservations"."reserved_qty" > 0 and "stock_reservations"."released_qty" between 0 and "stock_reservations"."reserved_qty")
);
--> statement-breakpoint
CREATE TABLE "captures" (
	"id" uuid PRIMARY KEY DEFAULT generate_uuid_v7() NOT NULL,
	"order_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"outcome" text NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "captures_outcome" CHECK ("captures"."outcome" in ('applied', 'late_payment', 'duplicate_payment', 'wrong_amount')),
	CONSTRAINT "captures_amount" CHECK ("captures"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" text PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"method" text NOT NULL,
	"status" text DEFAULT 'not_created' NOT NULL,
	"provider_status" text,
	"instructions" text,
	"decline_code" text,
	"is_void_requested" boolean DEFAULT false NOT NULL,
	"webhook_count" integer DEFAULT 0 NOT NULL,
	"retry_count" integer DEFAULT 0 NOT NULL,
	"reconcile_at" timestamp (3) with time zone,
	"settled_at" timestamp (3) with time zone,
	"flagged_at" timestamp (3) with time zone,
	"flag_reason" text,
	"flag_dismissed_at" timestamp (3) with time zone,
	CONSTRAINT "payments_order" UNIQUE("order_id"),
	CONSTRAINT "payments_method" CHECK ("payments"."method" in ('pix', 'card')),
	CONSTRAINT "payments_status" CHECK ("payments"."status" in ('not_created', 'open', 'processing', 'paid', 'declined', 'closed', 'needs_review'))
);
--> statement-breakpoint
CREATE TABLE "reversals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"capture_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reversals_amount" CHECK ("reversals"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "merchant_balances" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"owed_cents" bigint NOT NULL,
	"paid_out_cents" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "payout_batches_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payout_keys" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"value" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payout_keys_type" CHECK ("payout_keys"."type" in ('cnpj', 'cpf', 'phone', 'email', 'evp'))
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"batch_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"payee" jsonb,
	"status" text DEFAULT 'pending' NOT NULL,
	"bank_reference" text,
	"ledger_entry_id" bigint,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payouts_ledger_entry" UNIQUE("ledger_entry_id"),
	CONSTRAINT "payouts_status" CHECK ("payouts"."status" in ('pending', 'paid', 'cancelled')),
	CONSTRAINT "payouts_amount" CHECK ("payouts"."amount_cents" > 0),
	CONSTRAINT "payouts_paid" CHECK (("payouts"."status" = 'paid') = ("payouts"."bank_reference" is not null and "payouts"."ledger_entry_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "problem_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"category" text NOT NULL,
	"message" text NOT NULL,
	"answer" text,
	"answered_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "problem_reports_category" CHECK ("problem_reports"."category" in ('not_received', 'wrong_items', 'poor_quality', 'wrong_charge', 'other')),
	CONSTRAINT "problem_reports_answer" CHECK (("problem_reports"."answer" is null) = ("problem_reports"."answered_at" is null))
);
--> statement-breakpoint
CREATE TABLE "refund_attempts" (
	"id" text PRIMARY KEY NOT NULL,
	"refund_id" uuid NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refund_attempts_status" CHECK ("refund_attempts"."status" in ('requested', 'pending', 'refused', 'failed', 'succeeded'))
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"capture_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"idempotency_key" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"last_failure" text,
	"due_at" timestamp (3) with time zone,
	"flagged_at" timestamp (3) with time zone,
	"flag_reason" text,
	"taken_over_by" uuid,
	"manual_reference" text,
	"completed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_reason" CHECK ("refunds"."reason" in ('rejected', 'cancelled', 'late_payment', 'duplicate_payment', 'wrong_amount', 'missing_item', 'operator')),
	CONSTRAINT "refunds_status" CHECK ("refunds"."status" in ('pending', 'done', 'superseded')),
	CONSTRAINT "refunds_amount" CHECK ("refunds"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "author_blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "author_blocks_user" UNIQUE("user_id","author_id")
);
--> statement-breakpoint
CREATE TABLE "review_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"review_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "review_reports_review" UNIQUE("review_id","reporter_id"),
	CONSTRAINT "review_reports_reason" CHECK ("review_reports"."reason" in ('offensive', 'spam', 'personal_data', 'misleading'))
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid,
	"stars" integer NOT NULL,
	"comment" text,
	"reply" text,
	"hidden_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_order" UNIQUE("order_id"),
	CONSTRAINT "reviews_stars" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "staff_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"phone" text,
	"email" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_invitations_one_contact" CHECK (num_nonnulls("staff_invitations"."phone", "staff_invitations"."email") = 1)
);
--> statement-breakpoint
CREATE TABLE "street_numbers" (
	"street_id" integer NOT NULL,
	"number" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "street_numbers_street_id_number_pk" PRIMARY KEY("street_id","number")
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "streets_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"city_id" text NOT NULL,
	"postal_code" text NOT NULL,
	"name" text NOT NULL,
	"district" text NOT NULL,
	"search_text" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_records" ADD CONSTRAINT "access_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_members" ADD CONSTRAINT "business_members_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_members" ADD CONSTRAINT "business_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_logo_photo_id_photos_id_fk" FOREIGN KEY ("logo_photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_cover_photo_id_photos_id_fk" FOREIGN KEY ("cover_photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_address_id_addresses_id_fk" FOREIGN KEY ("address_id") REFERENCES "public"."addresses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_section_of_same_business" FOREIGN KEY ("business_id","section_id") REFERENCES "public"."sections"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "option_choices" ADD CONSTRAINT "option_choices_group_id_option_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."option_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "option_groups" ADD CONSTRAINT "option_groups_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outgoing_messages" ADD CONSTRAINT "outgoing_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_account_id_users_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_adjustments" ADD CONSTRAINT "order_adjustments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_coupon_id_coupons_id_fk" FOREIGN KEY ("coupon_id") REFERENCES "public"."coupons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_reservations" ADD CONSTRAINT "stock_reservations_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captures" ADD CONSTRAINT "captures_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reversals" ADD CONSTRAINT "reversals_capture_id_captures_id_fk" FOREIGN KEY ("capture_id") REFERENCES "public"."captures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchant_balances" ADD CONSTRAINT "merchant_balances_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_keys" ADD CONSTRAINT "payout_keys_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_batch_id_payout_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."payout_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "problem_reports" ADD CONSTRAINT "problem_reports_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refund_attempts" ADD CONSTRAINT "refund_attempts_refund_id_refunds_id_fk" FOREIGN KEY ("refund_id") REFERENCES "public"."refunds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_capture_id_captures_id_fk" FOREIGN KEY ("capture_id") REFERENCES "public"."captures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_taken_over_by_users_id_fk" FOREIGN KEY ("taken_over_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "author_blocks" ADD CONSTRAINT "author_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "author_blocks" ADD CONSTRAINT "author_blocks_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_invitations" ADD CONSTRAINT "staff_invitations_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "street_numbers" ADD CONSTRAINT "street_numbers_street_id_streets_id_fk" FOREIGN KEY ("street_id") REFERENCES "public"."streets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_records_user" ON "access_records" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "access_records_time" ON "access_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "one_time_codes_user" ON "one_time_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email") WHERE "users"."email" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_verified_phone" ON "users" USING btree ("phone") WHERE "users"."is_phone_verified";--> statement-breakpoint
CREATE INDEX "users_phone" ON "users" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "users_time" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("created_at","id") WHERE "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "users_erasure_due" ON "users" USING btree ("erasure_due_at") WHERE "users"."erasure_due_at" is not null;--> statement-breakpoint
CREATE INDEX "addresses_user" ON "addresses" USING btree ("user_id") WHERE "addresses"."user_id" is not null;--> statement-breakpoint
CREATE INDEX "addresses_business_street" ON "addresses" USING gin (translate("street", 'áàâãéêíóôõúüçÁÀÂÃÉÊÍÓÔÕÚÜÇ''’', 'aaaaeeiooouucaaaaeeiooouuc') gin_trgm_ops) WITH (fastupdate=off) WHERE "addresses"."user_id" is null;--> statement-breakpoint
CREATE INDEX "business_members_user" ON "business_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "businesses_city" ON "businesses" USING btree ("city_id");--> statement-breakpoint
CREATE INDEX "businesses_time" ON "businesses" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "businesses_owner" ON "businesses" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "businesses_address" ON "businesses" USING btree ("address_id");--> statement-breakpoint
CREATE INDEX "businesses_logo_photo" ON "businesses" USING btree ("logo_photo_id");--> statement-breakpoint
CREATE INDEX "businesses_cover_photo" ON "businesses" USING btree ("cover_photo_id");--> statement-breakpoint
CREATE INDEX "items_business" ON "items" USING btree ("business_id","section_id");--> statement-breakpoint
CREATE INDEX "items_search" ON "items" USING gin ("search_vector") WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "items_photo" ON "items" USING btree ("photo_id") WHERE "items"."photo_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "items_code" ON "items" USING btree ("business_id","code") WHERE "items"."code" is not null;--> statement-breakpoint
CREATE INDEX "option_choices_group" ON "option_choices" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "option_groups_item" ON "option_groups" USING btree ("item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "coupons_code" ON "coupons" USING btree ("business_id","code");--> statement-breakpoint
CREATE INDEX "listing_versions_city" ON "listing_versions" USING btree ("city_id","version");--> statement-breakpoint
CREATE INDEX "search_words_prefix" ON "search_words" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "search_words_variants" ON "search_words" USING gin ("variants") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "search_words_trigrams" ON "search_words" USING gin ("word" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "rate_limits_reset" ON "rate_limits" USING btree ("reset_at");--> statement-breakpoint
CREATE INDEX "ledger_entries_business" ON "ledger_entries" USING btree ("business_id","created_at");--> statement-breakpoint
CREATE INDEX "ledger_entries_order" ON "ledger_entries" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_merchant_owed" ON "ledger_entries" USING btree ("created_at","business_id","order_id","to_account","amount_cents") WHERE "ledger_entries"."from_account" = 'merchant_owed' or "ledger_entries"."to_account" = 'merchant_owed';--> statement-breakpoint
CREATE INDEX "outgoing_messages_due" ON "outgoing_messages" USING btree ("send_at");--> statement-breakpoint
CREATE INDEX "devices_user" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_user" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_order" ON "notifications" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "notifications_backstop_due" ON "notifications" USING btree ("backstop_at") WHERE "notifications"."backstop_at" is not null;--> statement-breakpoint
CREATE INDEX "push_deliveries_notification" ON "push_deliveries" USING btree ("notification_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_age" ON "push_deliveries" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "operator_actions_time" ON "operator_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "operator_actions_order" ON "operator_actions" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "operator_actions_business" ON "operator_actions" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "operator_actions_account" ON "operator_actions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "order_adjustments_order" ON "order_adjustments" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_idempotency_key" ON "orders" USING btree ("customer_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "orders_time" ON "orders" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "orders_customer" ON "orders" USING btree ("customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_business" ON "orders" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_business_active" ON "orders" USING btree ("business_id","created_at") WHERE "orders"."status" in ('paid', 'accepted', 'preparing', 'ready', 'out_for_delivery');--> statement-breakpoint
CREATE INDEX "orders_unpaid" ON "orders" USING btree ("customer_id") WHERE "orders"."status" in ('pending_payment');--> statement-breakpoint
CREATE INDEX "orders_accept_deadline" ON "orders" USING btree ("accept_expires_at") WHERE "orders"."status" = 'paid' and "orders"."accept_expires_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_estimate" ON "orders" USING btree ("estimated_at") WHERE "orders"."status" in ('accepted', 'preparing', 'ready', 'out_for_delivery') and "orders"."estimated_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_preparation_due" ON "orders" USING btree ("prepare_at") WHERE "orders"."prepare_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_coupon" ON "orders" USING btree ("coupon_id","customer_id") WHERE "orders"."coupon_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_slot" ON "orders" USING btree ("business_id","scheduled_for") WHERE "orders"."scheduled_for" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "captures_reference" ON "captures" USING btree ("order_id","reference");--> statement-breakpoint
CREATE UNIQUE INDEX "captures_one_applied" ON "captures" USING btree ("order_id") WHERE "captures"."outcome" in ('applied');--> statement-breakpoint
CREATE INDEX "payments_due" ON "payments" USING btree ("method","reconcile_at") WHERE "payments"."reconcile_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_flagged" ON "payments" USING btree ("flagged_at") WHERE "payments"."flagged_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reversals_reference" ON "reversals" USING btree ("capture_id","reference");--> statement-breakpoint
CREATE INDEX "payout_batches_time" ON "payout_batches" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "payouts_batch" ON "payouts" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "payouts_business" ON "payouts" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_one_pending" ON "payouts" USING btree ("business_id") WHERE "payouts"."status" in ('pending');--> statement-breakpoint
CREATE INDEX "photos_owner" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "problem_reports_order" ON "problem_reports" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "problem_reports_one_open" ON "problem_reports" USING btree ("order_id") WHERE "problem_reports"."answered_at" is null;--> statement-breakpoint
CREATE INDEX "refund_attempts_refund" ON "refund_attempts" USING btree ("refund_id");--> statement-breakpoint
CREATE UNIQUE INDEX "refund_attempts_one_current" ON "refund_attempts" USING btree ("refund_id") WHERE "refund_attempts"."status" <> 'failed';--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_order" ON "refunds" USING btree ("order_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "refunds_capture" ON "refunds" USING btree ("capture_id");--> statement-breakpoint
CREATE INDEX "refunds_due" ON "refunds" USING btree ("due_at") WHERE "refunds"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "refunds_flagged" ON "refunds" USING btree ("flagged_at") WHERE "refunds"."flagged_at" is not null;--> statement-breakpoint
CREATE INDEX "author_blocks_author" ON "author_blocks" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "review_reports_reporter" ON "review_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "review_reports_open" ON "review_reports" USING btree ("created_at","id") WHERE "review_reports"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "reviews_business" ON "reviews" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_unanswered" ON "reviews" USING btree ("business_id","created_at","id") WHERE "reviews"."reply" is null;--> statement-breakpoint
CREATE INDEX "reviews_customer" ON "reviews" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "staff_invitations_business" ON "staff_invitations" USING btree ("business_id");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_invitations_phone" ON "staff_invitations" USING btree ("phone","business_id");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_invitations_email" ON "staff_invitations" USING btree ("email","business_id");--> statement-breakpoint
CREATE INDEX "street_numbers_position" ON "street_numbers" USING btree ("lat","lng");--> statement-breakpoint
CREATE UNIQUE INDEX "streets_identity" ON "streets" USING btree ("city_id","postal_code","name","district");--> statement-breakpoint
CREATE INDEX "streets_search" ON "streets" USING gin ("city_id","search_text" gin_trgm_ops);