import {
  type Area,
  type Contact,
  createBlankCustomer,
  type Customer,
  type FieldDifference,
  getContactLabel,
  type HistoryField,
  type HistoryValue,
  type RecordDifference,
  type Site,
} from '@spruceline/contract';

type FieldValues = Partial<Record<HistoryField, HistoryValue>>;

interface RecordSnapshot {
  recordType: RecordDifference['recordType'];
  recordName: string;
  id: string;
  values: FieldValues;
}

function snapshotCustomer(customer: Customer): RecordSnapshot {
  const { id, name, number, billingAddress, orderReference, notes, active } =
    customer;
  const values = {
    name,
    number,
    billingAddress,
    orderReference,
    notes,
    active,
  };
  return { recordType: 'customer', recordName: name, id, values };
}

function snapshotContact(contact: Contact): RecordSnapshot {
  const { id, name, role, email, phone, isMain } = contact;
  const values = { name, role, email, phone, isMain };
  return {
    recordType: 'contact',
    recordName: getContactLabel(contact),
    id,
    values,
  };
}

function snapshotSite(site: Site): RecordSnapshot {
  const { id, name, address, lat, lng, accessNotes, archived } = site;
  const position = lat === null ? null : `${lat}, ${lng}`;
  const values = { name, address, position, accessNotes, archived };
  return { recordType: 'site', recordName: name, id, values };
}

function snapshotArea(area: Area, site: Site): RecordSnapshot {
  const { id, name, type, defaultTasks, archived } = area;
  const values = {
    name,
    type,
    defaultTasks: defaultTasks.join('\n'),
    archived,
  };
  return {
    recordType: 'area',
    recordName: `${name} (${site.name})`,
    id,
    values,
  };
}

function snapshotRecords(customer: Customer): Map<string, RecordSnapshot> {
  const snapshots = [
    snapshotCustomer(customer),
    ...customer.contacts.map(snapshotContact),
    ...customer.sites.flatMap(site => [
      snapshotSite(site),
      ...site.areas.map(area => snapshotArea(area, site)),
    ]),
  ];
  return new Map(
    snapshots.map(snapshot => [snapshot.recordType + snapshot.id, snapshot]),
  );
}

function diffValues(
  before: FieldValues,
  after: FieldValues,
): FieldDifference[] {
  const toHistoryValue = (value: HistoryValue = null): HistoryValue =>
    value === '' ? null : value;
  return (Object.keys({ ...before, ...after }) as HistoryField[])
    .filter(field => (before[field] || null) !== (after[field] || null))
    .map(field => ({
      field,
      from: toHistoryValue(before[field]),
      to: toHistoryValue(after[field]),
    }));
}

/** Adding, removing or renaming an area does not count as reordering. */
function diffAreaOrders(before: Customer, after: Customer): RecordDifference[] {
  const previousAreasBySite = new Map(
    before.sites.map(site => [site.id, site.areas]),
  );
  const joinNames = (areas: Area[]): string =>
    areas.map(area => area.name).join(', ');
  return after.sites.flatMap(({ id, name, areas }): RecordDifference[] => {
    const previousAreas = previousAreasBySite.get(id) ?? [];
    const isReordered =
      areas.length === previousAreas.length &&
      areas.some((area, index) => area.id !== previousAreas[index]?.id);
    if (!isReordered) {
      return [];
    }
    const fields = diffValues(
      { areaOrder: joinNames(previousAreas) },
      { areaOrder: joinNames(areas) },
    );
    return [
      { recordType: 'site', recordName: name, action: 'updated', fields },
    ];
  });
}

/** Lists what the history records. `before` is null for a new customer. */
export function diffCustomer(
  before: Customer | null,
  after: Customer,
): RecordDifference[] {
  const baseline = before ?? createBlankCustomer(after);
  const previousSnapshots = snapshotRecords(baseline);
  const differences = diffAreaOrders(baseline, after);
  for (const [key, { recordType, recordName, values }] of snapshotRecords(
    after,
  )) {
    const previous = previousSnapshots.get(key);
    previousSnapshots.delete(key);
    const fields = diffValues(previous?.values ?? {}, values);
    if (fields.length > 0) {
      const action = before && previous ? 'updated' : 'created';
      differences.push({ recordType, recordName, action, fields });
    }
  }
  for (const { recordType, recordName, values } of previousSnapshots.values()) {
    differences.push({
      recordType,
      recordName,
      action: 'removed',
      fields: diffValues(values, {}),
    });
  }
  return differences;
}
