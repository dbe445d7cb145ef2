CREATE TABLE "photos" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"byte_count" integer NOT NULL,
	"is_stored" boolean DEFAULT false NOT NULL,
	"uploaded_at" timestamp with time zone DEFAULT now() NOT NULL,
	"released_at" timestamp with time zone,
	CONSTRAINT "photos_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
