import type { ImportField } from '@spruceline/contract';

// Each pattern matches a whole header after `toCompactText`. A field's lines
// are English, German, French and Spanish.

const NUMBER = '(?:number|num|no|nr|n|id|code|ref)';
const OF_CONTACT = '(?:du|de|del)?(?:contact|contacto)';

export const PATTERNS_BY_FIELD = {
  id: ['sprucelineid'],
  name: [
    '(?:customer|client|account)(?:full|display)?name|customer|client|name',
    'kunde|kundenname|debitor|debitorenname|name1',
    'nom|nom(?:du)?client|intitule',
    'cliente|nombre|nombre(?:del?)?cliente',
  ],
  company: [
    '(?:company|organi[sz]ation1?|business|firm)(?:name)?',
    'firma|firmenname|unternehmen(?:sname)?|nameadressattypunternehmen',
    '(?:nom(?:dela?)?)?(?:societe|entreprise|organisation)|raisonsociale|denomination',
    '(?:nombre(?:de|dela)?)?(?:empresa|compania|organizacion)|razonsocial|nombrefiscal',
  ],
  number: [
    `(?:customer|cust|client|account|acct|ac)${NUMBER}|accountreference`,
    '(?:kunden|kd|debitoren|konto)(?:nummer|nr|id)|konto',
    '(?:numero|no|n|code|ref|reference)(?:de|du)?(?:client|compte)',
    '(?:numero|num|no|n|codigo|cod|id)(?:del?)?(?:cliente|cuenta)|codigo',
  ],
  orderReference: [
    `(?:purchase)?order(?:reference|${NUMBER})|purchaseorder|po(?:number|no|reference)?`,
    '(?:bestell|auftrags)(?:nummer|nr|referenz)',
    '(?:reference|numero|no|n|bon)(?:de)?commande',
    '(?:referencia|numero|no|n)(?:del?)?pedido|ordendecompra',
  ],
  notes: [
    '(?:internal|customer)?(?:notes?|comments?|remarks?)|memo',
    '(?:interne)?(?:notiz|bemerkung|anmerkung)(?:en)?|kommentare?',
    'remarques?|commentaires?|observations?',
    'notas?|comentarios?|observaciones',
  ],
  active: ['(?:is)?active', 'aktiv', 'actif', 'activo'],
  contactName: [
    '(?:main|primary)?contact(?:name|person)?|(?:full|display)name|attention|attn',
    'ansprechpartner(?:in)?|ansprechperson|kontakt(?:name|person)?',
    `(?:nom|personne)${OF_CONTACT}|interlocuteur|nomcomplet`,
    `(?:nombre|persona)?${OF_CONTACT}|nombrecompleto`,
  ],
  firstName: [
    '(?:contact)?(?:first|given|middle|fore|additional)name',
    'vorname|weiterevornamen',
    '(?:deuxieme)?prenom',
    '(?:primer|segundo)nombre|nombredepila',
  ],
  lastName: [
    '(?:contact)?(?:last|family|sur)name',
    '(?:nach|familien|zu)name',
    'nomdefamille',
    '(?:primer|segundo)?apellidos?[12]?',
  ],
  contactRole: [
    '(?:contact)?role|(?:job|organi[sz]ation1?)title|position',
    'rolle|funktion',
    'fonction|poste|profession',
    'cargo|puesto|rol',
  ],
  contactEmail: [
    '(?:contact|customer|client|main|primary|work|business)?e?mail\\d?(?:address|value)?\\d?',
    '(?:kontakt)?e?mail\\d?adresse\\d?',
    '(?:adresse(?:de)?)?(?:e?mail|courriel|messagerie)\\d?|adresseelectronique',
    '(?:direccion(?:de)?)?correo(?:electronico)?\\d?',
  ],
  siteName: [
    '(?:site|location|building|property|premises|branch)(?:name)?',
    '(?:objekt|standort|gebaude|filiale)(?:name|bezeichnung)?',
    '(?:nom(?:du)?)?(?:site|chantier)|etablissement',
    '(?:nombre(?:del?)?)?(?:centro|sitio)|sede|ubicacion|centrodetrabajo',
  ],
  lat: ['(?:site|gps)?(?:lat|latitude?)', 'breitengrad'],
  lng: ['(?:site|gps)?(?:lng|long?|longitude?)', 'la?e?ngengrad'],
  accessNotes: [
    'access(?:notes?|instructions|info|details)?',
    'zugang(?:shinweise?)?',
    '(?:(?:consignes|notes)d)?acces',
    '(?:(?:notas|instrucciones)de)?acceso',
  ],
  siteArchived: ['sitearchived'],
} satisfies Partial<Record<ImportField, string[]>>;

const PHONE = '(?:phone|telephone|tel|telefon|telefono|telf?|tfno)';
const PHONE_SUFFIX = '(?:numbers?|no|nummer|nr)?\\d?';

/** In order of preference. Fax numbers match none. */
export const PHONE_PATTERNS = [
  `(?:business|work|office|company|companymain)${PHONE}${PHONE_SUFFIX}|${PHONE}(?:geschaftlich|firma|buro|bureau|professionnel|societe|(?:del?)?trabajo|(?:de)?(?:empresa|oficina))\\d?`,
  `(?:contact|customer|client|main|primary|(?:numero|no|n)(?:de)?)?${PHONE}${PHONE_SUFFIX}(?:value|principal|fixe|fijo|decontacto)?|rufnummer|festnetz|landline`,
  `(?:mobile?|cell|handy)${PHONE}?${PHONE_SUFFIX}|${PHONE}?(?:mobile?|portable|movil|celular)`,
  `(?:home|other)${PHONE}${PHONE_SUFFIX}|${PHONE}(?:privat|domicile|personnel|particular)\\d?`,
];

export const PATTERN_BY_ADDRESS_PART = {
  formatted: 'formatted',
  street:
    '(?:street(?:address)?|addr(?:ess)?|stras?se(?:(?:und)?(?:haus)?(?:nummer|nr))?|str|adresse|anschrift|rue|direccion|calle|domicilio)(?:line|zeile)?\\d?|adresszusatz|complementdadresse',
  houseNumber: 'house(?:number|no)|haus(?:nummer|nr)',
  postcode:
    'post(?:al)?code|zip(?:code|postalcode)?|plz|postleitzahl|codepostal|codigopostal|cp',
  city: 'city|town(?:city)?|(?:plz)?ort|stadt|ville|ciudad|poblacion|localidad|municipio',
  region:
    'state(?:province)?|region|county|province|country(?:region)?|(?:bundes)?land(?:region)?|pays(?:region)?|provincia|pais(?:o?region)?',
};

/** Words before or after an address part. Xero writes PO for postal and SA for street address. */
export const QUALIFIERS_BY_ADDRESS_FIELD = {
  billingAddress:
    '(?:billing|billto|invoice|mailing|postal)(?:address)?|po|rechnungs?|(?:de)?factura[tc]ion|fiscal',
  siteAddress:
    '(?:site|service|shipping|shipto|delivery|business|work|property|location|physical)(?:address)?|address1?|sa|objekt|liefer|geschaftlich|bureau|(?:de)?livraison|(?:du)?(?:site|chantier)|(?:del?)?(?:trabajo|centro|envio|entrega)',
};
