import type { CSSProperties, ReactElement } from 'react';
import type { Mail } from './Mail';

interface MailLayoutProps {
  mail: Mail;
  appUrl: string;
  credit: string;
}

/** Uses tables and inline styles, the only layout that all mail clients support. */
export function MailLayout({
  mail,
  appUrl,
  credit,
}: MailLayoutProps): ReactElement {
  return (
    <html lang={mail.language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{mail.subject}</title>
      </head>
      <body style={styles.body}>
        <table
          role="presentation"
          align="center"
          cellSpacing={0}
          style={styles.frame}
        >
          <tbody>
            <tr>
              <td style={styles.band}>{mail.companyName}</td>
            </tr>
            <tr>
              <td style={styles.card}>
                <h1 style={styles.heading}>{mail.heading}</h1>
                {mail.paragraphs.map((paragraph, index) => (
                  <p key={index} style={styles.paragraph}>
                    {paragraph}
                  </p>
                ))}
                {mail.code && <p style={styles.code}>{mail.code}</p>}
                {mail.details && (
                  <table cellSpacing={0} style={styles.details}>
                    <tbody>
                      {mail.details.map(({ label, value }, index) => (
                        <tr key={index}>
                          <th scope="row" style={styles.label}>
                            {label}
                          </th>
                          <td style={styles.value}>{value}</td>
                        </tr>
                      ))}
                    </tbody>
                  </table>
                )}
                {mail.action && (
                  <a href={appUrl + mail.action.path} style={styles.button}>
                    {mail.action.label}
                  </a>
                )}
                {mail.footnote && (
                  <p style={styles.footnote}>{mail.footnote}</p>
                )}
              </td>
            </tr>
            <tr>
              <td style={styles.credit}>{credit}</td>
            </tr>
          </tbody>
        </table>
      </body>
    </html>
  );
}

const detailCell: CSSProperties = {
  padding: '10px 0',
  borderTop: '1px solid #e4e4e7',
  fontSize: 14,
  textAlign: 'left',
  verticalAlign: 'top',
};

const styles = {
  body: { margin: 0, padding: '24px 12px', backgroundColor: '#f4f4f5' },
  frame: {
    width: '100%',
    maxWidth: 520,
    color: '#000000',
    fontFamily: 'Poppins, Segoe UI, Helvetica, Arial, sans-serif',
    lineHeight: 1.5,
    wordBreak: 'break-word',
  },
  band: {
    padding: '18px 24px',
    borderRadius: '20px 20px 0 0',
    backgroundColor: '#08820e',
    color: '#ffffff',
    fontSize: 16,
    fontWeight: 600,
  },
  card: {
    padding: 24,
    borderRadius: '0 0 20px 20px',
    backgroundColor: '#ffffff',
  },
  heading: { margin: '0 0 12px', fontSize: 20, fontWeight: 600 },
  paragraph: { margin: '0 0 16px', fontSize: 16, whiteSpace: 'pre-line' },
  code: {
    margin: '0 0 16px',
    padding: 16,
    borderRadius: 16,
    backgroundColor: '#f4f4f5',
    fontSize: 32,
    fontWeight: 600,
    letterSpacing: 8,
    textAlign: 'center',
  },
  details: { width: '100%', marginBottom: 16 },
  label: {
    ...detailCell,
    width: '36%',
    paddingRight: 12,
    color: '#666666',
    fontWeight: 400,
  },
  value: { ...detailCell, whiteSpace: 'pre-line' },
  button: {
    display: 'inline-block',
    padding: '14px 28px',
    borderRadius: 26,
    backgroundColor: '#08820e',
    color: '#ffffff',
    fontSize: 16,
    fontWeight: 600,
    textDecoration: 'none',
  },
  footnote: { margin: '20px 0 0', color: '#666666', fontSize: 12 },
  credit: { padding: 16, color: '#666666', fontSize: 12, textAlign: 'center' },
} satisfies Record<string, CSSProperties>;
