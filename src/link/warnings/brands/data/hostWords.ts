import type { WordList } from '../../../tables/wordList';

/** Words about an account or its credentials. They count with a name of any brand. */
export const ACCOUNT_KEYWORDS: WordList = `
  account accounts alert alerts auth authenticate authentication authorise authorize billing blocked
  confirm confirmation locked login logins logon password reactivate recover recovery reset
  restricted secure secured security signin signon suspended unlock validate validation
  verification verifications verified verify
  acceso accesso acesso aktualisierung anmelden anmeldung bestaetigung beveiliging compte connexion
  cuenta giris identifiant inloggen konto logowanie securite seguranca seguridad sicherheit
  sicurezza verifica verificacion verificar verificatie verifizierung weryfikacja`;

/** Words that ordinary hosts use too. They count only directly beside a distinctive name. */
export const SERVICE_KEYWORDS: WordList = `
  access activate activation assist assistance bank bonus business cancel card care case center
  centre check client clients contact customer customers express help helpdesk id info mail manage
  member members membership notice notification notify offer offers order orders pay payment
  payments portal prime promo renew renewal resolution resolve safe safety service services
  subscription tax team update updates upgrade user users
  abonnement aide atendimento ayuda cliente clientes clienti espace kunden kundenservice pago
  paiement servicio servizio soporte suporte zahlung`;

/** Words that do not change what a label refers to: "my-paypal-app" still names PayPal. */
export const NEUTRAL_WORDS: WordList = `
  app apps com http https meine mijn mon my net official online org web www`;

/** Neutral only between hyphens. As part of a word they would split "amazonie" into "amazon-ie". */
export const REGION_CODES: WordList = `
  ae at au be br ca ch cn co de dk es eu fi fr gb ie in it jp mx nl no nz pl pt ru se sg tr uk us
  usa za`;

/** Real words and names that a brand's name becomes through a typo or a confusable letter. */
export const ORDINARY_WORDS: WordList = `
  allégro alzada antia appel applied äpple arnex chasse chiem expédia googie herems hermès impost krakken
  kräken lester navre nipost orangé posté signpost stearn stirpe strippe telegramm telstar tessco
  turist venom weechat`;
