import type { WebSocketServer } from 'vite';
import { INITIAL_SWITCHES, type MailPreview, type Switches } from '../controls';
import { PretendCrew } from '../crew/PretendCrew';
import type { CaughtMail } from '../standIns/mailCatcher';
import type { PhoneLink } from './PhoneLink';

const MAIL_POLL_INTERVAL_MS = 500;
const MAX_LISTED_MAILS = 30;

function toMailPreview(mail: CaughtMail): MailPreview {
  return {
    ...mail,
    attachments: mail.attachments.map(({ filename, contentType, content }) => ({
      fileName: filename ?? 'attachment',
      dataUrl: `data:${contentType};base64,${content.toString('base64')}`,
    })),
  };
}

/** Holds the front page's switches, applies them, and sends them to every page. */
export class ControlChannel {
  private switches = INITIAL_SWITCHES;
  private hasHadSubscriber = false;
  private sentMailCount = 0;
  private readonly crew: PretendCrew;

  constructor(
    private readonly socketServer: WebSocketServer,
    private readonly phoneLink: PhoneLink,
    private readonly mails: readonly CaughtMail[],
    apiUrl: string,
  ) {
    this.crew = new PretendCrew(apiUrl, () =>
      this.changeSwitches({ isCrewWorking: false }),
    );
  }

  listen(): void {
    this.socketServer.on('controls:subscribe', () => {
      // The crew waits for its first viewer, or today's jobs would be done unseen.
      this.changeSwitches(this.hasHadSubscriber ? {} : { isCrewWorking: true });
      this.hasHadSubscriber = true;
      this.sendMails();
    });
    this.socketServer.on('controls:change', changes =>
      this.changeSwitches(changes),
    );
    setInterval(() => {
      if (this.mails.length > this.sentMailCount) {
        this.sendMails();
      }
    }, MAIL_POLL_INTERVAL_MS);
  }

  private changeSwitches(changes: Partial<Switches>): void {
    this.switches = { ...this.switches, ...changes };
    this.phoneLink.setConnected(!this.switches.isAirplaneMode);
    this.crew.setWorking(this.switches.isCrewWorking);
    this.socketServer.send('controls:switches', this.switches);
  }

  private sendMails(): void {
    this.sentMailCount = this.mails.length;
    this.socketServer.send(
      'controls:mails',
      this.mails.slice(-MAX_LISTED_MAILS).reverse().map(toMailPreview),
    );
  }
}
