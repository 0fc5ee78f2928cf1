import type {Platform} from '../types';

export const share: Platform['share'] = async text => {
  try {
    await navigator.share({text});
    return 'shared';
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'cancelled';
    // Most desktop browsers have no share sheet.
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
};

export const saveCsv: Platform['saveCsv'] = async (name, text) => {
  const href = URL.createObjectURL(new Blob([text], {type: 'text/csv;charset=utf-8'}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
};
