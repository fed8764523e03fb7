import { createTranslator } from './createTranslator';

/** Translates job statuses and irregularity categories by their API values. */
export const getDomainTranslator = createTranslator({
  en: {
    scheduled: 'Scheduled',
    in_progress: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
    no_report: 'No report received',
    damage: 'Damage',
    missing_supplies: 'Missing supplies',
    access_denied: 'Access denied',
    extra_dirt: 'Extra dirt',
    other: 'Other',
  },
  de: {
    scheduled: 'Geplant',
    in_progress: 'In Arbeit',
    completed: 'Abgeschlossen',
    cancelled: 'Abgesagt',
    no_report: 'Kein Bericht erhalten',
    damage: 'Schaden',
    missing_supplies: 'Fehlendes Material',
    access_denied: 'Kein Zutritt',
    extra_dirt: 'Starke Verschmutzung',
    other: 'Sonstiges',
  },
  es: {
    scheduled: 'Programado',
    in_progress: 'En curso',
    completed: 'Completado',
    cancelled: 'Cancelado',
    no_report: 'Sin informe',
    damage: 'Daño',
    missing_supplies: 'Falta de material',
    access_denied: 'Acceso denegado',
    extra_dirt: 'Suciedad adicional',
    other: 'Otro',
  },
});
