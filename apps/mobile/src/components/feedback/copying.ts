import { copyText } from '../../core/device/clipboard';
import { i18n } from '../../core/i18n/i18n';
import { toast, toastError } from './toast';

/** Puts `text` on the clipboard, and says so by its `name`. */
export function copyAndTell(name: string, text: string): void {
  void copyText(text).then((copied) =>
    copied
      ? toast({ title: i18n.t('help.copied', { name }) })
      : toastError(new Error('The clipboard refused')),
  );
}
