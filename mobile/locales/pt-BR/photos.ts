import type { photos as en } from '../en/photos';

export const photos: typeof en = {
  choose: '{{label}}: escolher uma imagem',
  take: '{{label}}: usar a câmera',
  replaceHint: 'Toque para trocar.',
  uploading: 'Enviando…',
  pickerFailed: 'Não conseguimos abrir essa imagem. Tente outra.',
  cameraBlocked: {
    title: 'O acesso à câmera está desativado',
    message: 'Libere a câmera nas configurações do celular ou escolha uma imagem da galeria.',
    confirm: 'Abrir configurações',
  },
};
