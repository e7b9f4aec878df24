import { Router } from "express";
import HttpError from "../http/HttpError.js";

function parseTile(params) {
  const [z, x, y] = [params.z, params.x, params.y].map(Number);
  const tileCount = 2 ** z;
  if (x < tileCount && y < tileCount) return { z, x, y };
  throw new HttpError(400, `x and y must be less than ${tileCount} at z ${z}`);
}

export default function createRadarRouter({ getTile }) {
  const router = Router();

  router.get("/radar/:z/:x/:y.png", async (request, response) => {
    const { image, maxAgeS } = await getTile(parseTile(request.params));
    response.set("Cache-Control", `public, max-age=${maxAgeS}`);
    response.type("png").send(image);
  });

  return router;
}
