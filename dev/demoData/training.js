import { getBusinessDate, toZonedMoment } from "../../domain/businessDate.js";
import { DAY_MS } from "../../domain/duration.js";
import {
  createEnrollmentFields,
  formatCertificateNumber,
  getEnrollmentId,
} from "../../domain/training/enrollment.js";
import { DEMO_LOGINS } from "../demoLogins.js";
import { BUSINESSES } from "./catalog.js";
import { addTime, writeDocuments } from "./support.js";

const ORGANIZER = {
  organizerId: "organizer",
  organizerName: "Akademi Binatu",
  contactPhone: "+6281200000904",
};

// `statuses` maps each enrolled login to its enrollment's status.
const COURSES = [
  {
    id: "course-ended",
    title: "Penanganan noda dan kain halus",
    description:
      "Mengenali serat dan label perawatan, lalu mengangkat noda tinta, karat, dan lemak.",
    instructorName: "Ratna Kusuma",
    location: "Akademi Binatu, Jl. Riau No. 88, Bandung",
    dayOffset: -21,
    seats: 8,
    statuses: { operator: "passed", cashier: "passed", member: "passed", driver: "failed" },
  },
  {
    id: "course-today",
    title: "Teknik setrika uap dan lipat cepat",
    description: "Praktik menyetrika kemeja, gamis, dan jas, lalu melipat dan mengemasnya.",
    instructorName: "Bambang Hartono",
    location: "Balai Warga Tebet, Jakarta Selatan",
    dayOffset: 0,
    seats: 6,
    statuses: { operator: "registered", "cashier-depok": "registered", member: "registered" },
  },
  {
    id: "course-upcoming",
    title: "Melayani pelanggan dan menangani komplain",
    description:
      "Memeriksa cucian saat diterima, menjelaskan risiko, dan menyelesaikan komplain luntur atau hilang. Ditutup dengan ujian praktik.",
    instructorName: "Ratna Kusuma",
    location: "Gedung UMKM, Jl. Margonda Raya, Depok",
    dayOffset: 9,
    seats: 20,
    seatsPerBusiness: 3,
    feeIdr: 150000,
    statuses: { cashier: "registered", "cashier-bekasi": "registered" },
  },
  {
    id: "course-full",
    title: "Perawatan mesin cuci dan pengering",
    description: "Kelas privat: membersihkan filter, mengganti sabuk, dan membaca kode galat.",
    instructorName: "Yusuf Maulana",
    location: "Bengkel Sentosa, Tangerang",
    dayOffset: 16,
    seats: 2,
    feeIdr: 450000,
    statuses: { operator: "registered", member: "registered" },
  },
  {
    id: "course-empty",
    title: "Cuci sepatu dan tas",
    description: "Bahan kanvas, suede, dan kulit: alat, takaran, dan cara mengeringkannya.",
    instructorName: "Maya Lestari",
    location: "Akademi Binatu, Jl. Riau No. 88, Bandung",
    dayOffset: 30,
    seats: 15,
    feeIdr: 250000,
    statuses: {},
  },
  {
    id: "course-cancelled",
    title: "Cuci karpet dan sofa",
    description: "Mesin ekstraktor, takaran sampo, dan pengeringan di musim hujan.",
    instructorName: "Yusuf Maulana",
    location: "Bengkel Sentosa, Tangerang",
    dayOffset: 12,
    seats: 10,
    cancellation: { reason: "Instruktur berhalangan. Jadwal baru menyusul." },
    statuses: { operator: "registered" },
  },
];

function createCourseFields({ dayOffset, statuses, ...terms }, now) {
  const startsAt = toZonedMoment(now, "WIB").add(dayOffset, "days").startOf("day").hour(9).toDate();
  return {
    feeIdr: 0,
    seatsPerBusiness: null,
    cancellation: null,
    ...terms,
    ...ORGANIZER,
    startsAt,
    timeZone: "WIB",
    date: getBusinessDate(startsAt, "WIB"),
    enrolledCount: Object.keys(statuses).length,
    hasResults: Object.values(statuses).some((status) => status !== "registered"),
    createdAt: addTime(now, -40 * DAY_MS),
  };
}

function issueCertificateNumber(documents, course) {
  const year = course.date.slice(0, 4);
  const counterPath = `certificateCounters/${year}`;
  const lastNumber = (documents.get(counterPath)?.lastNumber ?? 0) + 1;
  documents.set(counterPath, { lastNumber });
  return formatCertificateNumber(year, lastNumber);
}

function addEnrollment(documents, course, [loginId, status]) {
  const login = DEMO_LOGINS.find(({ id }) => id === loginId);
  const business = BUSINESSES.find(({ id }) => id === login.staff.businessId);
  documents.set(`businesses/${business.id}/enrollments/${getEnrollmentId(course.id, loginId)}`, {
    ...createEnrollmentFields({ course, business, staff: login, createdAt: course.createdAt }),
    status,
    hasStaffNotice: course.cancellation !== null,
    certificateNo: status === "passed" ? issueCertificateNumber(documents, course) : null,
  });
}

export async function seedTraining({ now }) {
  const documents = new Map([
    [`organizers/${ORGANIZER.organizerId}`, { name: ORGANIZER.organizerName }],
  ]);
  for (const { id, ...plan } of COURSES) {
    const fields = createCourseFields(plan, now);
    documents.set(`courses/${id}`, fields);
    for (const entry of Object.entries(plan.statuses)) {
      addEnrollment(documents, { ...fields, id }, entry);
    }
  }
  await writeDocuments(documents);
}
