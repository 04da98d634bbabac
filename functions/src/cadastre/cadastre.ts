export interface Cadastre {}
