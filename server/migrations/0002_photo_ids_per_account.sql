DROP INDEX "photos_account_id_index";--> statement-breakpoint
ALTER TABLE "photos" DROP CONSTRAINT "photos_pkey";--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_account_id_id_pk" PRIMARY KEY("account_id","id");
