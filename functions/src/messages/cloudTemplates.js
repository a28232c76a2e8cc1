// A business can start a conversation only with a template that Meta has approved. Each of the
// owner's templates is registered under a name derived from its text, so an edited template can
// never send its earlier wording.
import { createHash } from "node:crypto";
import { EXAMPLE_VALUES, listPlaceholderNames } from "../../../domain/messages/message.js";
import { normalizeText } from "../../../domain/text.js";
import { isInvalidParameterError, requestCloudApi } from "./cloudApi.js";

const LANGUAGE_CODE = "id";
const REVIEW_STATUSES = { APPROVED: "approved", PENDING: "pending", IN_APPEAL: "pending" };

function getTemplateName(kind, template) {
  return `lipat_${kind}_${createHash("sha256").update(template).digest("hex").slice(0, 12)}`;
}

function createBodyComponent(template) {
  const examples = listPlaceholderNames(template).map((name) => ({
    param_name: name,
    example: EXAMPLE_VALUES[name],
  }));
  return {
    type: "BODY",
    text: template.replace(/\{\w+\}/g, "{$&}"),
    ...(examples.length > 0 && { example: { body_text_named_params: examples } }),
  };
}

/** Returns the review status of `template`, which is submitted first if the account lacks it. */
async function registerTemplate(credential, kind, template) {
  const name = getTemplateName(kind, template);
  const path = `${credential.accountId}/message_templates`;
  const { data } = await requestCloudApi(credential, `${path}?name=${name}&fields=status`);
  const definition = {
    name,
    language: LANGUAGE_CODE,
    category: "UTILITY",
    parameter_format: "NAMED",
    components: [createBodyComponent(template)],
  };
  try {
    const { status } = data[0] ?? (await requestCloudApi(credential, path, definition));
    return REVIEW_STATUSES[status] ?? "rejected";
  } catch (error) {
    if (isInvalidParameterError(error)) return "rejected";
    throw error;
  }
}

/** Returns `{ template, status }` for each kind in `templates`. */
export async function registerTemplates(credential, templates) {
  const entries = Object.entries(templates).map(async ([kind, template]) => [
    kind,
    { template, status: await registerTemplate(credential, kind, template) },
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns the Cloud API's id of the accepted message. */
export async function sendTemplateMessage(credential, { phone, kind, template, values }) {
  // The API rejects a parameter that holds a newline, a tab or a run of spaces.
  const parameters = listPlaceholderNames(template).map((name) => ({
    type: "text",
    parameter_name: name,
    text: normalizeText(values[name]),
  }));
  const { messages } = await requestCloudApi(credential, `${credential.phoneNumberId}/messages`, {
    messaging_product: "whatsapp",
    to: phone,
    type: "template",
    template: {
      name: getTemplateName(kind, template),
      language: { code: LANGUAGE_CODE },
      components: [{ type: "body", parameters }],
    },
  });
  return messages[0].id;
}
