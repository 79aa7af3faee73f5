CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"sealed_login" text NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL,
	"paused_until" timestamp with time zone,
	CONSTRAINT "connections_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "leases" (
	"folder_key" text PRIMARY KEY NOT NULL,
	"connection_id" uuid NOT NULL,
	"round_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledgers" (
	"connection_id" uuid NOT NULL,
	"folder_key" text NOT NULL,
	"sealed_ledger" text NOT NULL,
	CONSTRAINT "ledgers_connection_id_folder_key_pk" PRIMARY KEY("connection_id","folder_key")
);
--> statement-breakpoint
ALTER TABLE "ledgers" ADD CONSTRAINT "ledgers_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "connections_last_used_at" ON "connections" USING btree ("last_used_at");