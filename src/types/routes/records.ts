export type RecordTabParams = {
  Customers: { customerId?: string } | undefined;
};

export type RecordStackParams = {
  Customer: { customerId: string };
};
