import { html } from "../../../../domain/html.js";
import { LEGAL_PAGE_PATHS } from "../../../../domain/web/links.js";
import { renderHero } from "../components.js";
import { renderPage } from "../page.js";
import { ACCOUNT_DELETION } from "./accountDeletion.js";
import { PRIVACY_POLICY } from "./privacyPolicy.js";

const PAGES = {
  privacy: { texts: PRIVACY_POLICY, illustration: "shield", relatedName: "accountDeletion" },
  accountDeletion: { texts: ACCOUNT_DELETION, illustration: "people", relatedName: "privacy" },
};
const TRANSLATIONS = {
  id: { language: "en", label: "English" },
  en: { language: "id", label: "Bahasa Indonesia" },
};

/** Returns `{ name, language }`, or undefined when no legal page has `path`. */
export function findLegalPage(path) {
  return Object.keys(PAGES)
    .flatMap((name) => Object.keys(TRANSLATIONS).map((language) => ({ name, language })))
    .find(({ name, language }) => LEGAL_PAGE_PATHS[name][language] === path.replace(/\/$/, ""));
}

/** An item is text, or `[term, text]`. */
function renderListItem(item) {
  return Array.isArray(item) ? html`<li><b>${item[0]}</b> ${item[1]}</li>` : html`<li>${item}</li>`;
}

function renderSection({ title, text, items, steps }) {
  return html`<section class="card prose">
    <h2>${title}</h2>
    ${text && html`<p>${text}</p>`}
    ${
      items &&
      html`<ul>
        ${items.map(renderListItem)}
      </ul>`
    }
    ${
      steps &&
      html`<ol>
        ${steps.map(renderListItem)}
      </ol>`
    }
  </section>`;
}

/** `contact` is `{ name, email }`. */
export function renderLegalPage({ name, language }, { baseUrl, contact }) {
  const { texts, illustration, relatedName } = PAGES[name];
  const { title, summary, sections, request } = texts[language];
  const translation = TRANSLATIONS[language];
  const mailUrl = `mailto:${contact.email}?subject=${encodeURIComponent(`Lipat: ${title}`)}`;
  const body = html`<main>
    ${renderHero({ caption: `Lipat · ${contact.name}`, title, detail: summary, illustration })}
    ${sections.map(renderSection)}
    <section class="card prose">
      <h2>${request.title}</h2>
      <p>${request.text}</p>
      <p><b>${contact.name}</b><br />${contact.email}</p>
      <a class="button" href="${mailUrl}">${request.action}</a>
    </section>
    <footer>
      <a class="link" href="${baseUrl + LEGAL_PAGE_PATHS[relatedName][language]}"
        >${PAGES[relatedName].texts[language].title}</a
      >
      <a
        class="link"
        lang="${translation.language}"
        href="${baseUrl + LEGAL_PAGE_PATHS[name][translation.language]}"
        >${translation.label}</a
      >
    </footer>
  </main>`;
  return renderPage({ language, title: `${title} · Lipat`, body });
}
