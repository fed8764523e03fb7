export type RecordTabParams = {
  /** `customerId` selects the record beside the list. */
  Customers: { customerId?: string } | undefined;
};

/** An edit screen without the id of its record creates one. */
export type RecordStackParams = {
  Customer: { customerId: string };
  CustomerEdit: { customerId?: string } | undefined;
  CustomerImport: undefined;
  ContactEdit: { customerId: string; contactId?: string };
  Site: { customerId: string; siteId: string };
  SiteEdit: { customerId: string; siteId?: string; areaId?: string };
  TaskTemplates: undefined;
  TaskTemplateEdit: { templateId?: string } | undefined;
};
