const SAMPLE_CSV = `DATA PELANGGAN 2026
No;NAMA PELANGGAN;No. WA;Hutang;Saldo;Sisa kuota;Catatan
1;Wulan Anggraini;0812-0000-7001;Rp 24.500;-;;
2;Pak Darmo;0812-0000-7002;;150.000;;
3;Kos Anggrek;-;1.250.000;;;tagih tiap tanggal 5
4;Bu Tini;8,12E+10;18.000;;;
5;Mbak Yuli;;;;12,5 kg;
6;Mbak Yuli;;35.000;;;gang 3
7;Kos Mawar Putih;;;tanya Sari;;
8;Rina Wulandari;;42.000;;;
9;Hendro Saputro;0812-0000-7003;;300.000;;
;TOTAL;;1.369.500;450.000;;
`;

/** The picker returns `setDocument`'s `{ fileName, base64 }`, and a list of customers until then. */
export function createFakeDocuments() {
  let document = { fileName: "pelanggan-2026.csv", base64: btoa(SAMPLE_CSV) };

  return {
    async pickDocument() {
      const { fileName, base64 } = document;
      return { fileName, byteCount: atob(base64).length, readBase64: async () => base64 };
    },
    setDocument(value) {
      document = value;
    },
  };
}
