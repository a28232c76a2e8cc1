export const scenarios = [
  {
    name: "handle",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("ComplaintList");
      await capture("list");
      await press("Catat komplain");
      await capture("order-picker");
      await fill("Nama, nomor HP, atau kode", "zzz");
      await waitForText("Tidak ada yang cocok");
      await capture("order-no-match");
      await openRoute("ComplaintDetail", { complaintId: "complaint-resolved" });
      await capture("detail-resolved");
      await press("Buka lagi");
      await capture("reopen");
      await press("Tutup");
      await openRoute("ComplaintDetail", { complaintId: "complaint-open" });
      await capture("detail-open");
      await press("Tuntaskan");
      await press("Diganti rugi");
      await capture("resolve");
    },
  },
  {
    name: "rewash",
    login: "cashier",
    async run({ openRoute, press, capture }) {
      await openRoute("ComplaintDetail", { complaintId: "complaint-open" });
      await press("Tuntaskan");
      await press("Dicuci ulang");
      await capture("rewash");
    },
  },
  {
    name: "form",
    login: "cashier",
    async run({ openRoute, press, capture }) {
      await openRoute("ComplaintDetail", { complaintId: "complaint-depok" });
      await capture("detail-other-branch");
      await openRoute("ComplaintForm", { orderId: "order-delivered" });
      await press("Noda masih ada");
      await capture("form");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, press, capture }) {
      await openRoute("ComplaintList");
      await capture("empty");
      await press("Ditangani");
      await capture("no-match");
    },
  },
];
