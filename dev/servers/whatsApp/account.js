export const ACCOUNT_ID = "100000000000001";
export const PHONE_NUMBER_ID = "200000000000001";
/** A message to this number is accepted, and then the connection closes without a response. */
export const LOST_RESPONSE_PHONE = "+6281200009999";

const VARIABLE_PATTERN = /\{\{(\w+)\}\}/g;

export function createApiError(code, message, subcode) {
  return { error: { type: "OAuthException", code, error_subcode: subcode, message } };
}

function hasEveryVariable(text, names) {
  return [...text.matchAll(VARIABLE_PATTERN)].every(([, name]) => names.includes(name));
}

/** A template with x variables needs 2x + 1 other words. */
function hasEnoughWords(text) {
  const variableCount = [...text.matchAll(VARIABLE_PATTERN)].length;
  const tokens = text.replace(VARIABLE_PATTERN, " ").split(/\s+/);
  return tokens.filter((token) => /[\p{L}\d]/u.test(token)).length >= 2 * variableCount + 1;
}

/** Returns handlers by request line. Each returns a JSON body, or null to drop the connection. */
export function createAccount() {
  const templatesByName = new Map();
  const sentMessages = [];

  function createTemplate({ name, components: [{ text, example }] }) {
    const exampleNames = example?.body_text_named_params.map((entry) => entry.param_name) ?? [];
    if (templatesByName.has(name)) return createApiError(100, `Template ${name} already exists`);
    if (!hasEveryVariable(text, exampleNames)) return createApiError(100, "Missing an example");
    if (/^\{\{|\}\}$/.test(text)) return createApiError(100, "Leading or trailing variable");
    if (!hasEnoughWords(text)) return createApiError(100, "Too many variables", 2388293);
    templatesByName.set(name, { text, status: "PENDING" });
    return { id: String(templatesByName.size), status: "PENDING", category: "UTILITY" };
  }

  // The review takes no time: the first lookup after a submission approves the template.
  function listTemplates({ name }) {
    const template = templatesByName.get(name);
    if (!template) return { data: [] };
    template.status = "APPROVED";
    return { data: [{ status: template.status }] };
  }

  function sendMessage({ to, template: { name, components } }) {
    const template = templatesByName.get(name);
    if (template?.status !== "APPROVED") return createApiError(132001, `No template ${name}`);
    const values = Object.fromEntries(
      components[0].parameters.map((parameter) => [parameter.parameter_name, parameter.text]),
    );
    if (!hasEveryVariable(template.text, Object.keys(values))) {
      return createApiError(132000, `Parameters do not match template ${name}`);
    }
    const text = template.text.replace(VARIABLE_PATTERN, (_, variable) => values[variable]);
    sentMessages.push({ to, text });
    if (to === LOST_RESPONSE_PHONE) return null;
    return { messaging_product: "whatsapp", messages: [{ id: `wamid.${sentMessages.length}` }] };
  }

  return {
    [`GET /${ACCOUNT_ID}/phone_numbers`]: () => ({
      data: [{ id: PHONE_NUMBER_ID, display_phone_number: "+62 812-0000-0001" }],
    }),
    [`GET /${ACCOUNT_ID}/message_templates`]: listTemplates,
    [`POST /${ACCOUNT_ID}/message_templates`]: createTemplate,
    [`POST /${PHONE_NUMBER_ID}/messages`]: sendMessage,
    "GET /sent-messages": () => sentMessages,
  };
}
