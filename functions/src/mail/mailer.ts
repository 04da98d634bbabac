export interface Mailer {}
