import { setLogLevel } from "firebase/firestore";
import { closeClients } from "./clients.js";

// The SDK logs each denied request, and tests expect many.
setLogLevel("silent");

afterAll(closeClients);
