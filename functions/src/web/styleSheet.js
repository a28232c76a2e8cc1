import { colors, tones } from "../../../theme/colors.js";

const TONE_RULES = ["success", "warning", "primary", "neutral"].map(
  (tone) => `.${tone} { color: ${tones[tone].foreground}; background: ${tones[tone].tint}; }`,
);

// One weight of the app's typeface is larger than a whole page may be, so pages use the phone's own.
export const STYLE_SHEET = `
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; min-height: 100vh; min-height: 100dvh; color: ${colors.text};
  font: 0.875rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere;
  background: radial-gradient(circle at calc(100% - 40px) 10px, ${colors.accentCircle} 130px, transparent 131px) no-repeat ${colors.page}; }
main { flex: 1; display: flex; flex-direction: column; gap: 12px; width: 100%; max-width: 32rem; margin: 0 auto; padding: 16px; }
h1 { font-size: min(1.4rem, 6.4vw); font-weight: 800; line-height: 1.22; letter-spacing: -0.01em; }
h2 { font-size: 1rem; }
a { color: ${colors.primary}; font-weight: 700; text-decoration: none; }
a:active { opacity: 0.7; }
hr { border: 0; border-top: 1px dashed ${colors.inputBorder}; }
${TONE_RULES.join("\n")}
.caption { font-size: 0.8125rem; color: ${colors.textSecondary}; }
.label { color: ${colors.textSecondary}; }
.row, .item { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.fill { flex: 1; min-width: 0; }
.value { white-space: nowrap; font-variant-numeric: tabular-nums; }
.link { display: inline-flex; align-items: center; min-height: 44px; }
.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.9; stroke-linecap: round; stroke-linejoin: round; }
.illustration { flex: none; width: 40px; }
.illustration svg { display: block; }
.card { display: flex; flex-direction: column; gap: 10px; padding: 16px; border: 1px solid ${colors.border}; border-radius: 20px; background: ${colors.card}; }
.hero { display: grid; gap: 6px; padding: 16px; border-radius: 20px; color: ${colors.onPrimary};
  background: radial-gradient(circle at calc(100% - 40px) 10px, ${colors.onPrimaryCircle} 120px, transparent 121px),
    linear-gradient(135deg, var(--from, ${colors.primaryDark}), var(--to, ${colors.primary})); }
.hero.muted { --from: ${colors.text}; --to: ${tones.neutral.foreground}; }
.hero p { font-size: 0.8125rem; color: inherit; }
.hero .illustration { width: 68px; padding: 9px; border-radius: 18px; background: ${colors.card}; }
.steps { flex-direction: row; gap: 0; padding: 14px 6px; list-style: none; }
.steps li { position: relative; flex: 1; font-size: min(0.75rem, 3.8vw); text-align: center; white-space: nowrap; color: ${colors.textSecondary}; }
.steps .icon { display: block; width: 32px; height: 32px; margin: 0 auto 4px; padding: 7px; border-radius: 50%; background: ${tones.neutral.tint}; }
.steps li + li::before { content: ""; position: absolute; top: 15px; right: calc(50% + 19px); width: calc(100% - 38px); height: 3px; border-radius: 2px; background: ${colors.border}; }
.steps .reached .icon, .steps li.reached::before { color: ${colors.onPrimary}; background: ${colors.primary}; }
.steps [aria-current="step"] { font-weight: 700; color: ${colors.primary}; }
.banner { display: flex; flex-wrap: wrap; align-items: center; gap: 0 10px; min-height: 50px; padding: 10px 14px; border-radius: 16px; }
.banner .value { margin-left: auto; font-size: 1.25rem; }
.qris { flex-flow: row wrap; align-items: center; justify-content: center; gap: 0; padding: 8px; }
.qris img { border-radius: 8px; }
.qris div { flex: 1 9rem; padding: 8px 4px 0 8px; }
.actions { position: sticky; bottom: 0; display: flex; gap: 10px; border-top: 1px solid ${colors.border}; background: ${colors.card};
  padding: 12px max(16px, 50% - 15rem) calc(12px + env(safe-area-inset-bottom)); }
.button { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px; padding: 0 14px; border: 1.5px solid ${colors.primary};
  border-radius: 26px; font-size: 0.9375rem; white-space: nowrap; color: ${colors.onPrimary}; background: ${colors.primary}; }
.actions .button:last-child { flex: 1; }
.button.outline { color: ${colors.primary}; background: ${colors.card}; }
footer { text-align: center; }
footer .link { margin: 0 8px; }
.notice { align-items: center; justify-content: center; padding: 32px; text-align: center; }
.notice .illustration { width: 132px; padding: 24px; border-radius: 50%; background: ${tones.primary.tint}; }
.notice p { color: ${colors.textSecondary}; }
.prose { font-size: 0.9375rem; line-height: 1.55; }
.prose ul, .prose ol { display: grid; gap: 8px; padding-left: 1.5em; }
.prose ::marker { font-weight: 700; color: ${colors.primary}; }
@media print { .actions { display: none; } body { print-color-adjust: exact; } }
`;
