import { randomUUID } from 'node:crypto';
import { areaTypeSchema, type Language } from '@spruceline/contract';
import type { Transaction } from '../../../db/Transaction';
import { TaskTemplateEntity } from '../entities';
import de from './starter/de.json';
import en from './starter/en.json';
import es from './starter/es.json';

/** Gives a new company one template for each area type. */
export async function installStarterTemplates(
  transaction: Transaction,
  companyId: string,
  language: Language,
): Promise<void> {
  const templatesByAreaType = { en, de, es }[language];
  await transaction.manager.insert(
    TaskTemplateEntity,
    areaTypeSchema.options.map(areaType => ({
      id: randomUUID(),
      companyId,
      areaType,
      ...templatesByAreaType[areaType],
    })),
  );
}
