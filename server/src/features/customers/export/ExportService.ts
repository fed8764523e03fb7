import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  type Contact,
  type CsvSeparator,
  type Customer,
  LIMITS,
  type Site,
} from '@spruceline/contract';
import { chunk, range } from 'es-toolkit';
import type { UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import { createCsvResponse, type CsvRow } from '../../../http/csvResponse';
import { getCompanyDates } from '../../accounts/companyDates';
import { listCustomerIds, listCustomersByIds } from '../store/customerQueries';

interface RowSource {
  customer: Customer;
  contact?: Contact;
  site?: Site;
}

function toYesNo(value: boolean): string {
  return value ? 'yes' : 'no';
}

/** The import recognises each of these headers. */
const GET_CELL_BY_HEADER: Record<
  string,
  (source: RowSource) => CsvRow[number] | undefined
> = {
  'Customer name': ({ customer }) => customer.name,
  'Customer number': ({ customer }) => customer.number,
  Active: ({ customer }) => toYesNo(customer.active),
  'Billing address': ({ customer }) => customer.billingAddress,
  'Order reference': ({ customer }) => customer.orderReference,
  Notes: ({ customer }) => customer.notes,
  'Contact name': ({ contact }) => contact?.name,
  'Contact role': ({ contact }) => contact?.role,
  'Contact e-mail': ({ contact }) => contact?.email,
  'Contact phone': ({ contact }) => contact?.phone,
  'Site name': ({ site }) => site?.name,
  'Site address': ({ site }) => site?.address,
  Latitude: ({ site }) => site?.lat,
  Longitude: ({ site }) => site?.lng,
  'Access notes': ({ site }) => site?.accessNotes,
  'Site archived': ({ site }) => site && toYesNo(site.archived),
  'Spruceline ID': ({ customer }) => customer.id,
};

/** Row n of a customer holds its nth contact and its nth site. */
function toCsvRows(customer: Customer): CsvRow[] {
  const { contacts, sites } = customer;
  return range(Math.max(1, contacts.length, sites.length)).map(index =>
    Object.values(GET_CELL_BY_HEADER).map(
      getCell =>
        getCell({ customer, contact: contacts[index], site: sites[index] }) ??
        null,
    ),
  );
}

@Injectable()
export class ExportService {
  constructor(private readonly database: Database) {}

  async exportCustomers(
    actor: UserActor,
    separator: CsvSeparator,
  ): Promise<StreamableFile> {
    // Fixing the ids first means that a rename during the download skips or repeats no one.
    const customerIds = await this.database.readAs(actor, transaction =>
      listCustomerIds(transaction, actor.companyId),
    );
    return createCsvResponse({
      baseName: `Customers ${getCompanyDates(actor.timeZone).today}`,
      separator,
      header: Object.keys(GET_CELL_BY_HEADER),
      rows: this.generateRows(actor, customerIds),
    });
  }

  private async *generateRows(
    actor: UserActor,
    customerIds: string[],
  ): AsyncIterable<CsvRow> {
    for (const ids of chunk(customerIds, LIMITS.pageSize)) {
      const customers = await this.database.readAs(actor, transaction =>
        listCustomersByIds(transaction, ids),
      );
      yield* customers.flatMap(toCsvRows);
    }
  }
}
