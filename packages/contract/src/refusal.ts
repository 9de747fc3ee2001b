/** Why a rule turned an input down. `message` can be shown as it is; `code` is its translation key. */
export interface Refusal {
  code: string;
  message: string;
  field?: string;
}

export function refusal(code: string, message: string, field?: string): Refusal {
  return field === undefined ? { code, message } : { code, message, field };
}
