/** Selects the community `name`. The tab opens on the user's newest, which a scenario can add. */
export async function selectCommunity({ pressTab, press }, name = "Paguyuban Laundry Jaksel") {
  await pressTab("Komunitas");
  await press("Komunitas saya");
  await press(name);
}
