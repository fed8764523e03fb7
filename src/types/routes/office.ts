export type OfficeTabParams = {
  Home: undefined;
  Reports: undefined;
  More: undefined;
};

export type OfficeStackParams = {
  Attention: undefined;
  Irregularities: undefined;
};
