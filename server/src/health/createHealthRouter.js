import { Router } from "express";
import getHealth from "./getHealth.js";

export default function createHealthRouter(services) {
  return Router().get("/health", (request, response) => {
    response.json(getHealth(services));
  });
}
