/** Why a request was refused. The message is fit to show; `field` names the input that caused it. */
export interface Problem {
  code: string;
  message: string;
  field?: string;
}

/** The acknowledgement of every socket event that a device sends. */
export type Reply<Data = void> = { ok: true; data: Data } | ({ ok: false; status: number } & Problem);
