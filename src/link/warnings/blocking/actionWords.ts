import type { WordList } from '../../tables/wordList';

/** Actions that a mailed link performs once: reset, confirm, accept and unsubscribe. */
export const ONE_TIME_ACTIONS: WordList = `
  accept activate activation approve confirm confirmation deactivate disable doubleoptin forgot
  invitation invitations lostpassword optin optout passwd password passwords reactivate recover
  recovery reset unlock unsub unsubscribe unsubscribes unsubscription validate validation
  verification verify
  abbestellen abmelden abmeldung aktivieren aktivierung austragen bestaetigen bestaetigung
  bestatigen bestätigen kennwort passwort verifizieren zuruecksetzen zurucksetzen zurücksetzen
  activer confirmer desabonnement desabonner desinscription desinscrire motdepasse
  reinitialisation reinitialiser valider verifier désabonnement désinscription réinitialiser
  activacion activar baja cancelarsuscripcion confirmacion confirmar contrasena contraseña
  desuscribir recuperar restablecer validar verificacion verificar
  ativacao ativar confirmacao descadastrar descadastro redefinir senha
  attiva attivazione conferma disiscriviti disiscrizione recupera reimposta verifica
  activeren afmelden bevestig bevestigen bevestiging uitschrijven wachtwoord
  aktywacja aktywuj haslo hasla potwierdz potwierdzenie resetuj rezygnacja wypisz
  aktivera aterstall avregistrera bekrafta losenord afmeld avmeld bekraeft bekreft
  aktivace heslo odhlasit potvrdit aktivasyon dogrula dogrulama sifirla sifirlama sifre
  aktivasi konfirmasi verifikasi
  активация отписаться отписка пароль пароля подтвердить подтверждение сброс`;

/** An ordinary sign-in page has these words too, so they need stronger evidence of a token. */
export const SIGN_IN_ACTIONS: WordList = `
  auth authenticate autologin login logon magic magiclink onetime otp passwordless signin
  anmelden anmeldung accedi acceso connexion entrar giris iniciarsesion inloggen logowanie`;

/** Words that accompany an action in a route name, as in "confirm_new_email". */
export const ROUTE_QUALIFIERS: WordList = `
  account action address all asp aspx by cfm change check click code complete create device
  do edit email emails from hash htm html invite jsp key link list mail mailing me member my new
  newsletter one page php registration request set signup subscriber subscription to token update
  user users with wp your
  compte conta correo cuenta darse de konto mi mon`;

/** Path segments of public content, where a long identifier is not a secret. */
export const CONTENT_SEGMENTS: WordList = `
  article articles blob category commit docs dp faq gist help issues item kb product products pull
  questions status tag tags topic topics tree video videos watch wiki`;
