import { ACCOUNT_ID, createAccount } from "../../../dev/servers/whatsApp/account.js";
import { channelTemplateSchema } from "../../../domain/messages/channelTemplate.js";
import { DEFAULT_TEMPLATES, listPlaceholderNames } from "../../../domain/messages/message.js";

function submitTemplate(template) {
  const parameters = listPlaceholderNames(template).map((name) => ({ param_name: name }));
  const body = {
    text: template.replace(/\{\w+\}/g, "{$&}"),
    example: { body_text_named_params: parameters },
  };
  return createAccount()[`POST /${ACCOUNT_ID}/message_templates`]({
    name: "test",
    components: [body],
  });
}

test.each(Object.keys(DEFAULT_TEMPLATES))(
  "the Cloud API fake accepts the default %s template",
  (kind) => {
    expect(submitTemplate(DEFAULT_TEMPLATES[kind])).toMatchObject({ status: "PENDING" });
  },
);

test("the Cloud API fake rejects 2 variables among 4 words", () => {
  expect(submitTemplate("Halo {nama}, nota {kode} sudah siap.").error).toMatchObject({
    code: 100,
    error_subcode: 2388293,
  });
});

test.each([
  ["Halo {nama}, nota {kode} sudah siap.", "message/too-few-words"],
  ["Halo {nama}, nota {kode} sudah siap diambil.", undefined],
  ["{ Nama }, cucian Anda sudah siap diambil.", "message/edge-placeholder"],
  ["Cucian Anda sudah siap: {tautan} ", "message/edge-placeholder"],
  [DEFAULT_TEMPLATES.received, undefined],
])("for a channel, the editor's issue with %j is %s", (template, expectedCode) => {
  expect(channelTemplateSchema.safeParse({ template }).error?.issues[0].message).toBe(expectedCode);
});
