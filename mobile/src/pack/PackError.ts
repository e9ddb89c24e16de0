type PackFault = 'noSpace' | 'damaged' | 'newerFormat' | 'notSaved';

export class PackError extends Error {
  readonly fault: PackFault;
  /** For `noSpace`, how much more room is needed. */
  readonly lackingBytes: number;

  constructor(fault: PackFault, lackingBytes = 0) {
    super(`The offline pack was not installed: ${fault}`);
    this.fault = fault;
    this.lackingBytes = lackingBytes;
  }
}
