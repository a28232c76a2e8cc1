// States what docs/architecture/data-model.md lists. Change both languages with that page.
export const PRIVACY_POLICY = {
  id: {
    title: "Kebijakan privasi",
    summary:
      "Lipat menyimpan catatan yang dibutuhkan laundry untuk bekerja. Kami tidak menjual data, tidak memasang iklan, dan tidak memakai pelacak.",
    sections: [
      {
        title: "Siapa yang bertanggung jawab",
        text: "Kami, pengelola yang namanya tercantum di halaman ini, menjalankan Lipat dan mengurus akun Anda. Setiap laundry menentukan sendiri data pelanggan dan karyawan yang dicatatnya, dan kami menyimpannya untuk laundry itu.",
      },
      {
        title: "Jika Anda pelanggan laundry",
        items: [
          ["Profil.", "Nama, serta nomor HP dan alamat jika Anda memberikannya."],
          [
            "Pesanan.",
            "Rincian cucian, catatan, foto kondisi, pembayaran, tagihan, poin, deposit, paket, dan komplain.",
          ],
          ["Antar jemput.", "Alamat, titik peta, dan hasil setiap kunjungan kurir."],
          [
            "Nota online.",
            "Siapa pun yang memegang tautannya bisa melihat nama depan Anda, pesanan itu, serta saldo poin, deposit, dan paket. Nomor HP, alamat, dan catatan tidak ditampilkan. Halamannya tidak memakai cookie.",
          ],
        ],
      },
      {
        title: "Jika Anda pemilik atau karyawan",
        items: [
          [
            "Akun.",
            "Nama, email, peran, dan cabang. Kata sandi diurus Firebase Authentication. PIN hanya disimpan sebagai hash, bersama jumlah percobaan yang salah.",
          ],
          [
            "HP outlet.",
            "Nama perangkat, cabang, hash kunci rahasianya, serta catatan masuk terakhir.",
          ],
          [
            "Absensi.",
            "Waktu, koordinat, akurasi, dan jarak ke cabang setiap kali Anda absen, beserta koreksinya. Hanya Anda dan pemilik yang bisa melihatnya.",
          ],
          [
            "Posisi kurir.",
            "Posisi terakhir selama bertugas, juga saat aplikasi di latar belakang, untuk kasir dan pemilik. Rute tidak disimpan, dan posisi dihapus setelah selesai bertugas.",
          ],
          [
            "Gaji.",
            "Gaji pokok, tarif borongan, hasil kerja, kasbon, bonus, potongan, dan slip gaji.",
          ],
          [
            "Catatan usaha.",
            "Cabang, harga, kode QRIS, kas, pengeluaran dan fotonya, mesin, stok, dan koreksi, dengan nama pencatat dan waktunya.",
          ],
          [
            "Impor.",
            "Berkas dibaca di server dan tidak disimpan. Yang disimpan adalah nama berkas, data yang diimpor, dan daftar barisnya agar impor bisa dibatalkan.",
          ],
          [
            "Laporan galat.",
            "ID pengguna, versi aplikasi, jenis galat, dan letaknya di kode program, tanpa data pelanggan. Log server juga mencatat alamat IP dan alamat yang diminta.",
          ],
        ],
      },
      {
        title: "Yang dilihat usaha lain",
        items: [
          [
            "Komunitas.",
            "Anggota melihat daftar anggota, buku kas, pengumuman, dan jawaban undangan. Pengurus juga melihat tagihan, pembayaran, dan bukti transfer Anda.",
          ],
          [
            "Jual beli.",
            "Produk, nama, kota, dan nomor WhatsApp penjual terlihat oleh usaha lain. Penjual menerima nama, nomor HP, dan alamat kirim pembeli. Laporan Anda tentang sebuah produk tidak dibagikan kepada penjualnya.",
          ],
          [
            "Pelatihan.",
            "Penyelenggara melihat nama peserta dan usahanya, lalu mencatat hasil dan sertifikatnya.",
          ],
        ],
      },
      {
        title: "Layanan yang ikut memproses data",
        items: [
          [
            "Google Firebase.",
            "Basis data dan server berada di Jakarta. Data untuk masuk ke akun dapat diproses di luar Indonesia. Peta berasal dari Google atau Apple.",
          ],
          [
            "Midtrans.",
            "Menerima rincian pembelian saat Anda membayar belanja. Lipat tidak pernah menerima nomor kartu. Kunci Midtrans penjual disimpan terenkripsi.",
          ],
          [
            "WhatsApp (Meta).",
            "Menerima nomor HP dan isi pesan saat laundry mengirim pesan. Token WhatsApp usaha disimpan terenkripsi.",
          ],
        ],
      },
      {
        title: "Di ponsel Anda",
        text: "Kamera dipakai untuk memindai kode dan memotret. Lokasi dipakai untuk absensi, tugas kurir, dan titik peta. Lipat hanya membaca foto dan berkas yang Anda pilih. Salinan untuk dipakai offline dihapus saat Anda keluar; pengaturan dan isian yang belum terkirim tetap ada.",
      },
      {
        title: "Berapa lama data disimpan",
        text: "Catatan usaha disimpan sampai usahanya dihapus. Saat laundry menghapus seorang pelanggan, nomor HP dan alamat di profilnya dihapus dan nota online-nya ditutup; pesanan dan antar jemput yang lalu tetap ada di pembukuan. Log server dan cadangan terhapus sendiri setelah masa simpannya. Halaman Hapus akun merinci apa yang tersisa.",
      },
    ],
    request: {
      title: "Hak Anda",
      text: "Anda bisa meminta salinan, perbaikan, atau penghapusan data Anda. Pelanggan dan karyawan bisa memintanya langsung ke laundry, atau menghubungi kami.",
      action: "Hubungi kami",
    },
  },
  en: {
    title: "Privacy policy",
    summary:
      "Lipat stores the records that a laundry needs for its work. We sell no data, show no advertising and use no trackers.",
    sections: [
      {
        title: "Who is responsible",
        text: "We, the provider named on this page, run Lipat and look after your account. Each laundry decides what it records about its customers and staff, and we store that on its behalf.",
      },
      {
        title: "If you are a laundry's customer",
        items: [
          ["Profile.", "Your name, and your phone number and address if you give them."],
          [
            "Orders.",
            "Your laundry, notes, condition photos, payments, balances, points, deposit, packages and complaints.",
          ],
          ["Pickup and delivery.", "The address, its map point and the outcome of each visit."],
          [
            "Web receipt.",
            "Anyone who has its link can see your first name, that order, and your points, deposit and packages. It shows no phone number, address or notes, and sets no cookie.",
          ],
        ],
      },
      {
        title: "If you are an owner or staff member",
        items: [
          [
            "Account.",
            "Your name, email, role and branch. Firebase Authentication handles passwords. A PIN is stored only as a hash, with the number of wrong attempts.",
          ],
          [
            "Shared phones.",
            "The device's name, its branch, a hash of its secret key and its last sign-in.",
          ],
          [
            "Attendance.",
            "The time, coordinates, accuracy and distance from the branch whenever you clock in or out, and any corrections. Only you and the owners can see them.",
          ],
          [
            "Driver position.",
            "Your last position while on duty, also with the app in the background, for cashiers and owners. No route is kept, and the position is erased when you go off duty.",
          ],
          [
            "Wages.",
            "Base pay, piece rates, work done, advances, bonuses, deductions and payslips.",
          ],
          [
            "Business records.",
            "Branches, prices, QRIS codes, cash, expenses and their photos, machines, stock and corrections, with who recorded each and when.",
          ],
          [
            "Imports.",
            "The server reads your file and does not keep it. It stores the file's name, the imported data and a list of the rows, so that the import can be undone.",
          ],
          [
            "Error reports.",
            "Your user id, the app's version, the kind of error and its position in the program, without customer data. Server logs also record IP addresses and requested addresses.",
          ],
        ],
      },
      {
        title: "What other businesses see",
        items: [
          [
            "Communities.",
            "Members see the member list, cash book, announcements and meeting responses. The manager and officers also see your bills, payments and transfer proofs.",
          ],
          [
            "Marketplace.",
            "Other businesses see a seller's products, name, city and WhatsApp number. A seller receives the buyer's name, phone number and shipping address. Your report of a listing is not shared with its seller.",
          ],
          [
            "Training.",
            "An organizer sees each participant's name and employer, and records their result and certificate.",
          ],
        ],
      },
      {
        title: "Services that process data",
        items: [
          [
            "Google Firebase.",
            "The database and the server are in Jakarta. Sign-in data may be processed outside Indonesia. Maps come from Google or Apple.",
          ],
          [
            "Midtrans.",
            "Receives the details of a marketplace purchase when you pay. Lipat never receives card numbers. A seller's Midtrans key is stored encrypted.",
          ],
          [
            "WhatsApp (Meta).",
            "Receives the phone number and the text when a laundry sends a message. A business's WhatsApp token is stored encrypted.",
          ],
        ],
      },
      {
        title: "On your phone",
        text: "The camera scans codes and takes photos. Location serves attendance, driver duty and map points. Lipat reads only the photos and files that you choose. The offline copy is erased when you sign out; preferences and unsent entries stay.",
      },
      {
        title: "How long data is kept",
        text: "A business's records are kept until the business is deleted. When a laundry deletes a customer, the phone number and address in their profile are erased and their web receipts end; past orders and deliveries stay in the books. Server logs and backups expire after their retention period. The Delete account page lists what remains.",
      },
    ],
    request: {
      title: "Your rights",
      text: "You can ask for a copy of your data, or for its correction or deletion. Customers and staff can ask their laundry directly, or contact us.",
      action: "Contact us",
    },
  },
};
