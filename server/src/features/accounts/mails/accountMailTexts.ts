import { createTranslator } from '../../../i18n/createTranslator';

export const getAccountMailTranslator = createTranslator({
  en: {
    codeSubject: '{{code}} is your sign-in code for {{company}}',
    codeHeading: 'Your sign-in code',
    codeBody:
      'Enter this code to sign in. It works once, for {{minutes}} minutes.',
    codeFootnote:
      'Never share this code. If you did not ask for it, you can ignore this e-mail.',
    invitationSubject: '{{company}} has invited you',
    invitationHeading: 'Welcome, {{name}}',
    adminInvitation:
      '{{company}} has made you an admin. You can keep customer records, plan jobs and follow the work as it happens.',
    cleanerInvitation:
      '{{company}} has added you to the team. You can see your jobs, tick off tasks and report anything unusual.',
    customerInvitation:
      '{{company}} invites you to follow the cleaning of your sites as it happens, and to read every signed report.',
    invitationSteps:
      'Choose “Sign in with a code” and enter your e-mail address. You can set a password afterwards.',
    emailLabel: 'Your e-mail',
    addressLabel: 'Web address',
    invitationAction: 'Sign in',
    invitationFootnote:
      'If you did not expect this invitation, you can ignore this e-mail.',
  },
  de: {
    codeSubject: '{{code}} ist Ihr Anmeldecode für {{company}}',
    codeHeading: 'Ihr Anmeldecode',
    codeBody:
      'Geben Sie diesen Code zur Anmeldung ein. Er gilt einmal und {{minutes}} Minuten lang.',
    codeFootnote:
      'Geben Sie diesen Code nie weiter. Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.',
    invitationSubject: '{{company}} hat Sie eingeladen',
    invitationHeading: 'Willkommen, {{name}}',
    adminInvitation:
      '{{company}} hat Sie zum Admin ernannt. Sie können Kundendaten pflegen, Einsätze planen und die Arbeit live verfolgen.',
    cleanerInvitation:
      '{{company}} hat Sie ins Team aufgenommen. Sie können Ihre Einsätze sehen, Aufgaben abhaken und Vorfälle melden.',
    customerInvitation:
      '{{company}} lädt Sie ein, die Reinigung Ihrer Objekte live zu verfolgen und jeden unterschriebenen Bericht zu lesen.',
    invitationSteps:
      'Wählen Sie „Mit Code anmelden“ und geben Sie Ihre E-Mail-Adresse ein. Danach können Sie ein Passwort festlegen.',
    emailLabel: 'Ihre E-Mail',
    addressLabel: 'Webadresse',
    invitationAction: 'Anmelden',
    invitationFootnote:
      'Falls Sie diese Einladung nicht erwartet haben, können Sie diese E-Mail ignorieren.',
  },
  es: {
    codeSubject: '{{code}} es su código de acceso a {{company}}',
    codeHeading: 'Su código de acceso',
    codeBody:
      'Introduzca este código para entrar. Sirve una sola vez, durante {{minutes}} minutos.',
    codeFootnote:
      'No comparta nunca este código. Si no lo ha pedido, puede ignorar este correo.',
    invitationSubject: '{{company}} le ha invitado',
    invitationHeading: 'Le damos la bienvenida, {{name}}',
    adminInvitation:
      '{{company}} le ha nombrado administrador. Puede llevar las fichas de clientes, planificar servicios y seguir el trabajo en directo.',
    cleanerInvitation:
      '{{company}} le ha añadido al equipo. Puede ver sus servicios, marcar tareas y comunicar incidencias.',
    customerInvitation:
      '{{company}} le invita a seguir en directo la limpieza de sus centros y a leer cada informe firmado.',
    invitationSteps:
      'Elija «Entrar con un código» e introduzca su correo. Después podrá crear una contraseña.',
    emailLabel: 'Su correo',
    addressLabel: 'Dirección web',
    invitationAction: 'Entrar',
    invitationFootnote:
      'Si no esperaba esta invitación, puede ignorar este correo.',
  },
});
