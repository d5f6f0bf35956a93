export const shareText = async (message: string): Promise<'shared' | 'copied'> => {
  await navigator.clipboard.writeText(message);
  return 'copied';
};
