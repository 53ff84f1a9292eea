import type {
  NewProducer,
  ProducerChange,
} from "@milkshed/domain/records/master-inputs";
import type { Producer } from "@milkshed/domain/records/masters";
import { searchKey } from "@milkshed/domain/search";
import { eq } from "drizzle-orm";
import { only } from "../db/database";
import { producers } from "../db/schema/masters";
import { found, type MastersWrite } from "./writing";

export function producerRow(
  producer: NewProducer,
  stamp: number,
): typeof producers.$inferInsert {
  return {
    ...producer,
    stamp,
    searchKey: searchKey(`${producer.producerNo} ${producer.name}`),
  };
}

export async function addProducer(
  { tx, stamp }: MastersWrite,
  producer: NewProducer,
): Promise<Producer> {
  return only(
    await tx.insert(producers).values(producerRow(producer, stamp)).returning(),
  );
}

export async function changeProducer(
  { tx, stamp }: MastersWrite,
  id: string,
  change: ProducerChange,
): Promise<Producer> {
  const before = found(
    await tx.select().from(producers).where(eq(producers.id, id)),
  );
  return only(
    await tx
      .update(producers)
      .set(producerRow({ ...before, ...change }, stamp))
      .where(eq(producers.id, id))
      .returning(),
  );
}
