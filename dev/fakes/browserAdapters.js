// Browser equivalents of the adapters that pass content to another app.
function openHtml({ html }) {
  window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
}

function downloadFile({ fileName, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

function waitUntilClosed(popup) {
  return new Promise((resolve) => {
    const intervalId = setInterval(() => {
      if (popup && !popup.closed) return;
      clearInterval(intervalId);
      resolve();
    }, 300);
  });
}

export const browserAdapters = {
  browser: {
    openPage: (url) => waitUntilClosed(window.open(url, "_blank", "width=420,height=720")),
  },
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  linking: {
    async openUrl(url) {
      if (!url.startsWith("http")) throw new Error(`No app handles url ${url}`);
      window.open(url);
    },
    openSettings: async () => console.log("linking.openSettings()"),
  },
  locale: { getLanguageCode: () => navigator.language.split("-")[0] },
  printer: { printHtml: async (page) => openHtml(page), sharePdf: async (page) => openHtml(page) },
  secureStorage: {
    getItem: async (key) => window.localStorage.getItem(key),
    setItem: async (key, value) => window.localStorage.setItem(key, value),
    removeItem: async (key) => window.localStorage.removeItem(key),
  },
  sharing: {
    shareText: async (text) => window.alert(text),
    shareFile: async (file) => downloadFile(file),
  },
};
