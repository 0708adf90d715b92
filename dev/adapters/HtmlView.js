export function HtmlView({ html, scale, label }) {
  const scaledHtml = html.replace(
    '</head>',
    `<style>html{zoom:${scale};scrollbar-width:none}</style></head>`,
  );
  return (
    <iframe
      title={label}
      sandbox=""
      srcDoc={scaledHtml}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
    />
  );
}
