export function postFile(client, url, content) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'file');
  return client.post(url, form);
}
