import { Router } from "express";

export default function createProximityRouter({ proximityService }) {
  return Router().get("/proximity", (request, response) => {
    response.json(proximityService.getProximity(request.query));
  });
}
