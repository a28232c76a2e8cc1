// States what functions/src/account/deleteAccount.js and eraseBusiness.js do.
export const ACCOUNT_DELETION = {
  id: {
    title: "Hapus akun",
    summary:
      "Anda bisa menghapus akun Lipat lewat aplikasi atau email. Penghapusan bersifat permanen.",
    sections: [
      {
        title: "Lewat aplikasi",
        steps: [
          "Masuk ke Lipat dengan email Anda.",
          "Buka Menu, lalu Pengaturan, lalu Akun saya.",
          "Ketuk Hapus akun, lalu isi kata sandi. Pemilik satu-satunya juga mengetik nama usahanya.",
        ],
      },
      {
        title: "Yang dihapus",
        items: [
          ["Akun Anda.", "Email, kata sandi, PIN, dan posisi kurir langsung dihapus."],
          [
            "Usaha Anda, jika Anda pemilik satu-satunya.",
            "Semua pelanggan, pesanan, foto, kas, absensi, gaji, dan produk yang dijual ikut dihapus. Nota online ditutup dan karyawan kehilangan akses. Sebelumnya, serahkan komunitas yang Anda urus dan selesaikan pembayaran belanja yang tertunda.",
          ],
        ],
      },
      {
        title: "Yang tetap ada",
        items: [
          "Selama usahanya masih ada, nama Anda tetap tercantum di pesanan, kas, absensi beserta lokasinya, dan slip gaji usaha itu.",
          "Data anggota dan iuran di komunitas, jual beli yang sudah selesai, dan sertifikat pelatihan tetap menjadi catatan pihak lain.",
          "Log server dan cadangan tetap ada sampai masa simpannya habis.",
        ],
      },
    ],
    request: {
      title: "Tanpa aplikasi",
      text: "Kirim permintaan dari email akun Anda, dan sebutkan nama usahanya. Kami memastikan dulu bahwa akun itu milik Anda. Jika Anda hanya masuk dengan PIN, hubungi pemilik laundry atau kami.",
      action: "Minta hapus akun",
    },
  },
  en: {
    title: "Delete account",
    summary: "You can delete your Lipat account in the app or by email. Deletion is permanent.",
    sections: [
      {
        title: "In the app",
        steps: [
          "Sign in to Lipat with your email.",
          "Open Menu, then Settings, then My account.",
          "Tap Delete account, and enter your password. A sole owner also types the name of the business.",
        ],
      },
      {
        title: "What is erased",
        items: [
          ["Your account.", "Your email, password, PIN and driver position are erased at once."],
          [
            "Your business, if you are its only owner.",
            "All of its customers, orders, photos, cash records, attendance, wages and listings are erased. Its web receipts end and its staff lose access. First hand over any community that you manage, and finish any pending marketplace payment.",
          ],
        ],
      },
      {
        title: "What remains",
        items: [
          "While the business exists, your name stays on its orders, cash records, attendance with its positions, and payslips.",
          "Community member records and dues, finished purchases and sales, and training certificates remain as the other party's records.",
          "Server logs and backups remain until their retention period ends.",
        ],
      },
    ],
    request: {
      title: "Without the app",
      text: "Send a request from your account's email address, and name the business. We first confirm that the account is yours. If you sign in only with a PIN, contact the laundry's owner or us.",
      action: "Request deletion",
    },
  },
};
